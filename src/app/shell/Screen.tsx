import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useParts } from '@/contexts/PartsContext';
import { useOnline } from '@/hooks/useNetwork';
import { colors, space } from '@/styles/theme';

import { ScreenScroll } from './FormFailure';

interface ScreenFrameProps extends HeaderProps {
  /** A tab has no back button, and its tab bar shows the offline banner. */
  tab?: boolean;
  /** `cards` scrolls on grey, `form` scrolls on white clear of the keyboard, and `bare` leaves it to a list. */
  layout?: 'cards' | 'form' | 'bare';
  /** What being offline means here. Null where the screen says so itself. */
  offlineText?: string | null;
  children: ReactNode;
}

/** The frame of every screen but Home: header, offline banner and safe areas. */
export function Screen({
  tab,
  layout = 'cards',
  offlineText,
  children,
  ...header
}: ScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { bottom } = useSafeAreaInsets();
  const { KeyboardScroll } = useParts();
  const scroll = useRef<ScrollView>(null);
  const Scroll = layout === 'form' ? KeyboardScroll : ScrollView;
  return (
    <View style={[styles.screen, layout === 'form' && styles.white, !tab && { paddingBottom: bottom }]}>
      <Header onBack={tab ? undefined : navigation.goBack} {...header} />
      {!online && !tab && offlineText !== null && (
        <OfflineBanner text={offlineText ?? t('common.offlineBanner')} />
      )}
      {layout === 'bare' ? (
        children
      ) : (
        <Scroll
          ref={scroll}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <ScreenScroll value={scroll}>{children}</ScreenScroll>
        </Scroll>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  white: { backgroundColor: colors.card },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
