import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';

import { SheetPanel, type SheetPanelProps } from '@/components/SheetPanel';
import { Toasts } from '@/components/Toasts';
import { useParts } from '@/contexts/PartsContext';
import { QuestionProvider } from '@/contexts/QuestionContext';

import { ScreenScroll } from './FormFailure';

/** A sheet over the current screen, open for as long as it is rendered. */
export function Sheet(panel: SheetPanelProps): ReactElement {
  const { KeyboardAvoidingContainer } = useParts();
  // A deep link can push a screen while the sheet is open, and a Modal would cover it.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <QuestionProvider>
        <KeyboardAvoidingContainer style={styles.room}>
          <ScreenScroll value={null}>
            <SheetPanel {...panel} />
          </ScreenScroll>
        </KeyboardAvoidingContainer>
      </QuestionProvider>
      <Toasts />
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
});
