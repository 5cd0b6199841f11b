import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, space } from '@/styles/theme';

import { Copy } from './Copy';
import { IconButton } from './IconButton';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Takes the screen's height and leaves padding and scrolling to its content, such as a long list. */
  tall?: boolean;
  children: ReactNode;
}

const RISE = { toValue: 0, duration: 220, easing: Easing.out(Easing.cubic) };

/** A white panel that rises over a half-dark scrim. */
export function SheetPanel({ title, onClose, tall, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(80));
  useEffect(() => {
    const rise = Animated.timing(translateY, { ...RISE, useNativeDriver: Platform.OS !== 'web' });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <View style={[styles.scrim, { paddingTop: top + space.xl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        style={[styles.panel, tall && styles.tall, { paddingBottom: bottom, transform: [{ translateY }] }]}
      >
        <View style={styles.heading}>
          <Copy role="heading" variant="title" style={styles.title}>
            {title}
          </Copy>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {tall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim, overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flexGrow: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
