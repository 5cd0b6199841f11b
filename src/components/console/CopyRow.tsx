import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, size, space } from '@/styles/theme';

import { Copy } from '../Copy';
import { IconButton } from '../IconButton';

interface CopyRowProps {
  label: string;
  value: string | null;
  detail?: string;
  /** Draws a line above, for every row of a card but the first. */
  divided?: boolean;
  onCopy?: (value: string) => void;
  onCall?: () => void;
}

/** One field of a request, ready to be pasted into the company's own forms. */
export function CopyRow({ label, value, detail, divided, onCopy, onCall }: CopyRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, divided && styles.divided]}>
      <View style={styles.texts}>
        <Copy variant="caption" color="textSecondary">
          {label}
        </Copy>
        <Copy selectable color={value ? 'text' : 'placeholder'}>
          {value ?? t('console.request.notGiven')}
        </Copy>
        {detail ? (
          <Copy selectable variant="small" color="textSecondary">
            {detail}
          </Copy>
        ) : null}
      </View>
      {onCall && (
        <IconButton
          icon="call-outline"
          color="success"
          label={t('console.request.call', { label })}
          onPress={onCall}
        />
      )}
      {value && onCopy ? (
        <IconButton
          icon="copy-outline"
          color="brandText"
          label={t('console.request.copy', { label })}
          onPress={() => onCopy(value)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  texts: { flex: 1 },
});
