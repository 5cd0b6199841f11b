import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space } from '@/styles/theme';
import type { Live } from '@/types/live';

import { Notice } from '../Notice';

interface AwaitingPartProps {
  live: Pick<Live<unknown>, 'status' | 'retry'>;
}

/** Stands inside one card whose data has not arrived, while the rest of the screen works. */
export function AwaitingPart({ live: { status, retry } }: AwaitingPartProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.part}>
      {status === 'offline' || status === 'error' ? (
        <Notice
          tone="quiet"
          icon="cloud-offline-outline"
          text={t(`common.${status}.title`)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.brandText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { padding: space.lg },
});
