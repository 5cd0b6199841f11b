import { Component, type ContextType, createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import { colors } from '@/styles/theme';

export const CrashReporter = createContext<(error: unknown) => void>(() => {});

interface CrashBoundaryProps {
  onLeave?: () => void;
  children: ReactNode;
}

function Crashed({ onRetry, onLeave }: { onRetry: () => void; onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <StatePanel icon="construct-outline" title={t('common.crash.title')} text={t('common.crash.text')}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {onLeave && <Button look="plain" label={t('common.back')} onPress={onLeave} />}
      </StatePanel>
    </View>
  );
}

/** Stands around the app and around each screen, so one screen's fault leaves the others working. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  static override contextType = CrashReporter;

  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    (this.context as ContextType<typeof CrashReporter>)(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onLeave={this.props.onLeave} onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
});
