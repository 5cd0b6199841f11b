import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toasts } from '@/components/Toasts';
import { AddressBar } from '@/components/web/AddressBar';
import { PageFailure } from '@/components/web/PageFailure';
import { PageToolbar } from '@/components/web/PageToolbar';
import { PullDownSheet } from '@/components/web/PullDownSheet';
import { useParts } from '@/contexts/PartsContext';
import { useHandOff } from '@/hooks/useHandOff';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStaleOrigin } from '@/hooks/web/useStaleOrigin';
import { useWebPage } from '@/hooks/web/useWebPage';
import { space } from '@/styles/theme';

import type { ScreenProps } from '../routes';

export function WebSheetScreen({ navigation, route }: ScreenProps<'WebSheet'>): ReactElement {
  const { t } = useTranslation();
  const { url: start, title, resume = false } = route.params;
  const { PageView, SiteStorageCleaner, KeyboardAvoidingContainer } = useParts();
  const sheetTop = useSafeAreaInsets().top + space.lg;
  const { open, share } = useHandOff();
  const { viewKey, view, url, progress, fault, goBack, goForward, goToStart, reload, showFault } = useWebPage(
    start,
    resume,
  );
  const staleOrigin = useStaleOrigin(start, () => showFault('staleStorage'));
  useHardwareBack(goBack);
  const page = (
    <>
      <View aria-hidden={fault !== null} style={styles.fill}>
        {staleOrigin ? (
          <SiteStorageCleaner key={`${viewKey} ${staleOrigin.origin}`} {...staleOrigin} />
        ) : (
          <PageView key={viewKey} title={title} {...view} />
        )}
      </View>
      {fault && <PageFailure fault={fault} onRetry={reload} onOpenExternally={() => open(url)} />}
    </>
  );

  return (
    <>
      <PullDownSheet
        top={sheetTop}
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
        {/* WKWebView avoids the keyboard by itself. */}
        {Platform.OS === 'android' ? (
          <KeyboardAvoidingContainer keyboardVerticalOffset={sheetTop} style={styles.fill}>
            {page}
          </KeyboardAvoidingContainer>
        ) : (
          <View style={styles.fill}>{page}</View>
        )}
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
