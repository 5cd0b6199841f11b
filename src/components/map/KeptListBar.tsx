import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '@/domain/locale';
import { colors, space } from '@/styles/theme';
import { formatMoment } from '@/utils/dates';

import { Copy } from '../Copy';
import { IconButton } from '../IconButton';

interface KeptListBarProps {
  since: number;
  locale: Locale;
  onRefresh: () => void;
}

/** Tells the age of a list that the server cannot confirm now. */
export function KeptListBar({ since, locale, onRefresh }: KeptListBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Copy variant="caption" style={styles.text}>
        {t('map.kept', { moment: formatMoment(since, locale) })}
      </Copy>
      <IconButton icon="refresh" color="brandText" label={t('map.refresh')} onPress={onRefresh} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.brandWash,
  },
  text: { flex: 1 },
});
