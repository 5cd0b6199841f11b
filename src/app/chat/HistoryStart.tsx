import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Aside } from '@/components/chat/Aside';
import { useOnline } from '@/hooks/useNetwork';
import { colors, size } from '@/styles/theme';
import type { Paged } from '@/types/live';

interface HistoryStartProps {
  status: Paged<unknown>['status'];
  isFullyLoaded: boolean;
  /** Stands above the very first message. */
  children: ReactNode;
}

/** What is above the oldest message on the screen. */
export function HistoryStart({ status, isFullyLoaded, children }: HistoryStartProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (status === 'error') return null;
  if (isFullyLoaded) return children;
  if (status === 'offline' || !online)
    return <Aside icon="cloud-offline-outline" text={t('chat.historyOffline')} />;
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.brandText}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({
  loading: { height: size.touch },
});
