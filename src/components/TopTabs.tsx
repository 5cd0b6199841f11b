import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, size, space } from '@/styles/theme';

import { Copy } from './Copy';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

interface TopTabsProps<Value> {
  tabs: { value: Value; label: string; count?: number }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

export function TopTabs<Value extends string>({
  tabs,
  selected,
  onSelect,
}: TopTabsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const widthByTab = useRef(new Map<Value, number>());
  const scrollToTab = (value: Value): void => {
    const index = tabs.findIndex((tab) => tab.value === value);
    const offset = tabs
      .slice(0, index)
      .reduce((sum, tab) => sum + (widthByTab.current.get(tab.value) ?? 0), 0);
    // Scrolls a partly hidden tab into view, and leaves part of the previous tab tappable.
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - size.control) });
  };
  const selectTab = (value: Value): void => {
    scrollToTab(value);
    onSelect(value);
  };
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollToTab(selected)}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      <View role="tablist" style={styles.row}>
        {tabs.map(({ value, label, count }) => (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === selected}
            onLayout={({ nativeEvent }) => widthByTab.current.set(value, nativeEvent.layout.width)}
            onPress={() => selectTab(value)}
            style={[styles.tab, value === selected && styles.current]}
          >
            <Copy variant="label" color={value === selected ? 'text' : 'textSecondary'}>
              {label}
            </Copy>
            <CountBadge count={count} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.card },
  row: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    borderBottomColor: colors.card,
  },
  current: { borderBottomColor: colors.brand },
});
