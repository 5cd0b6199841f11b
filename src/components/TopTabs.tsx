import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, space } from '@/styles/theme';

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
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      <View role="tablist" style={styles.row}>
        {tabs.map(({ value, label, count }) => (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === selected}
            onPress={() => onSelect(value)}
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
