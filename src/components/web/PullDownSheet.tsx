import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/styles/theme';

interface PullDownSheetProps {
  /** The y of the sheet's top edge in the window. */
  top: number;
  /** Pulling this down closes the sheet. The content keeps its own gestures. */
  head: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const CLOSING_PULL = 120;

export function PullDownSheet({ top, head, onClose, children }: PullDownSheetProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(0));
  const pull = useMemo(() => {
    const settle = (): void =>
      Animated.spring(translateY, { toValue: 0, bounciness: 0, useNativeDriver: false }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dy }) => dy > space.xs,
      onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_, { dy }) => (dy > CLOSING_PULL ? onClose() : settle()),
      onPanResponderTerminate: settle,
    });
  }, [onClose, translateY]);

  return (
    <View style={[styles.scrim, { paddingTop: top }]}>
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
        <View {...pull.panHandlers}>{head}</View>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim, overflow: 'hidden' },
  sheet: {
    flex: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
