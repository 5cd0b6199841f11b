import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Refusal, type RefusalReason } from '@/domain/refusals';
import { failureText } from '@/i18n/failureText';
import { space } from '@/styles/theme';

import { Button } from '../Button';
import { Copy } from '../Copy';

interface FailedActionsProps {
  refusal: RefusalReason | null;
  onRetry: () => void;
  onDelete: () => void;
}

export function FailedActions({ refusal, onRetry, onDelete }: FailedActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {refusal && (
        <Copy variant="caption" color="danger" style={styles.reason}>
          {failureText(new Refusal({ reason: refusal }), true, t)}
        </Copy>
      )}
      <Button compact look="caution" label={t('common.delete')} onPress={onDelete} />
      <Button compact icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingTop: space.sm,
  },
  reason: { width: '100%', textAlign: 'right' },
});
