import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { PageFault } from '@/domain/web/pageState';
import { colors } from '@/styles/theme';

import { Button } from '../Button';
import type { IconName } from '../Icon';
import { StatePanel } from '../StatePanel';
import { useAnnouncement } from '../useAnnouncement';

interface PageFailureProps {
  fault: PageFault;
  onRetry: () => void;
  onOpenExternally: () => void;
}

const ICONS: Record<PageFault, IconName> = {
  offline: 'cloud-offline-outline',
  server: 'construct-outline',
  certificate: 'lock-open-outline',
  silent: 'hourglass-outline',
  crashed: 'alert-circle-outline',
  staleStorage: 'shield-outline',
};

export function PageFailure({ fault, onRetry, onOpenExternally }: PageFailureProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t(`web.failure.${fault}.title`));
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.cover]} contentContainerStyle={styles.content}>
      <StatePanel
        icon={ICONS[fault]}
        tone={fault === 'certificate' ? 'bad' : 'brand'}
        title={t(`web.failure.${fault}.title`)}
        text={t(`web.failure.${fault}.text`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        {fault !== 'offline' && (
          <Button look="plain" label={t('web.openExternally')} onPress={onOpenExternally} />
        )}
      </StatePanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.card },
  content: { flexGrow: 1 },
});
