import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hostOf, schemeOf } from '@/domain/web/address';
import { colors, radius, space } from '@/styles/theme';

import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Meter } from '../Meter';

interface AddressBarProps {
  title: string;
  url: string;
  distrusted: boolean;
  progress: number;
  onClose: () => void;
  onShare: () => void;
}

export function AddressBar({
  title,
  url,
  distrusted,
  progress,
  onClose,
  onShare,
}: AddressBarProps): ReactElement {
  const { t } = useTranslation();
  const host = hostOf(url);
  const secure = schemeOf(url) === 'https' && !distrusted;
  return (
    <View style={styles.bar}>
      <View style={styles.grip} />
      <View style={styles.row}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <View style={styles.titles}>
          <Copy role="heading" variant="strong" numberOfLines={1}>
            {title}
          </Copy>
          <View
            accessible
            role="group"
            aria-label={t(secure ? 'web.secure' : 'web.insecure', { host })}
            style={styles.address}
          >
            <Icon
              name={secure ? 'lock-closed' : 'warning'}
              size={12}
              color={secure ? 'textSecondary' : 'danger'}
            />
            {/* A long host loses its start: its end says whose it is. */}
            <Copy
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="head"
              style={styles.host}
            >
              {host}
            </Copy>
          </View>
        </View>
        <IconButton icon="share-social-outline" label={t('common.share')} onPress={onShare} />
      </View>
      <View style={styles.track}>
        {progress < 1 && <Meter label={t('web.progress')} share={progress} style={styles.progress} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider, userSelect: 'none' },
  grip: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    backgroundColor: colors.outline,
    borderRadius: radius.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  titles: { flex: 1, alignItems: 'center' },
  address: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  host: { flexShrink: 1 },
  track: { height: 3 },
  progress: { height: 3, backgroundColor: colors.card },
});
