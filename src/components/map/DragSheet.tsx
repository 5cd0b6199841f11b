import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, space } from '@/styles/theme';

import { Copy } from '../Copy';
import { IconButton } from '../IconButton';

interface DragSheetProps {
  title: string;
  onClose: () => void;
  onHeight: (height: number) => void;
  children: ReactNode;
}

const HANDLE_HEIGHT = space.md;

// The library's own background and handle announce themselves as sliders, in English.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

/**
 * A sheet over the map, open for as long as it is rendered. It is not the library's modal, which
 * never opens again after a `dismiss()` while hidden.
 */
export function DragSheet({ title, onClose, onHeight, children }: DragSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      backgroundComponent={Background}
      handleComponent={Handle}
      // As one accessible element it would hide its buttons from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          aria-live="polite"
          onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height + HANDLE_HEIGHT)}
        >
          <View style={styles.heading}>
            <Copy role="heading" variant="title" style={styles.title}>
              {title}
            </Copy>
            <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    ...shadows.floating,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: space.xs,
    marginTop: HANDLE_HEIGHT - space.xs,
    backgroundColor: colors.outline,
    borderRadius: radius.pill,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1, paddingVertical: space.sm },
});
