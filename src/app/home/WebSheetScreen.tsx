import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Toasts } from '@/components/Toasts';
import { AddressBar } from '@/components/web/AddressBar';
import { PageFailure } from '@/components/web/PageFailure';
import { PageToolbar } from '@/components/web/PageToolbar';
import { PullDownSheet } from '@/components/web/PullDownSheet';
import { useParts } from '@/contexts/PartsContext';
import { useHandOff } from '@/hooks/useHandOff';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useWebPage } from '@/hooks/web/useWebPage';

import type { ScreenProps } from '../routes';

export function WebSheetScreen({ navigation, route }: ScreenProps<'WebSheet'>): ReactElement {
  const { t } = useTranslation();
  const { url: start, title, resume = false } = route.params;
  const { PageView, KeyboardRoom } = useParts();
  const { open, share } = useHandOff();
  const { viewKey, view, url, progress, fault, goBack, goForward, goToStart, reload } = useWebPage(
    start,
    resume,
  );
  useHardwareBack(goBack);
  // iOS's web view makes room for the keyboard by itself.
  const Room = Platform.OS === 'android' ? KeyboardRoom : View;

  return (
    <>
      <PullDownSheet
        onClose={navigation.goBack}
        head={
          <AddressBar
            title={title}
            url={url}
            distrusted={fault === 'certificate'}
            progress={progress}
            onClose={navigation.goBack}
            onShare={() => share(url)}
          />
        }
      >
        <Room style={styles.fill}>
          <View aria-hidden={fault !== null} style={styles.fill}>
            <PageView key={viewKey} title={title} {...view} />
          </View>
          {fault && <PageFailure fault={fault} onRetry={reload} onOpenExternally={() => open(url)} />}
        </Room>
        <PageToolbar
          tools={[
            ['chevron-back', t('web.back'), goBack],
            ['chevron-forward', t('web.forward'), goForward],
            ['home-outline', t('web.startOver'), goToStart],
            ['refresh', t('web.reload'), reload],
            ['open-outline', t('web.openExternally'), () => open(url)],
          ]}
        />
      </PullDownSheet>
      <Toasts />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
