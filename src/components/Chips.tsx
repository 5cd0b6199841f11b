import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/styles/theme';

import { Copy } from './Copy';
import { Touchable } from './Touchable';

interface ChipsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

/** One choice of a few, such as a list's filter. */
export function Chips<Value>({ label, options, selected, onSelect }: ChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const checked = option.value === selected;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={checked}
              onPress={() => onSelect(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, checked && styles.chosen]}>
                <Copy variant="label" color={checked ? 'onBrand' : 'textSecondary'}>
                  {option.label}
                </Copy>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Runs under the page's padding, so a chip cut by the screen's edge shows that there are more.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  target: { justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
});
