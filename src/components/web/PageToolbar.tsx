import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, size } from '@/styles/theme';

import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';

interface PageToolbarProps {
  /** A tool with nothing to do is shown disabled. */
  tools: [icon: IconName, label: string, onPress: (() => void) | null][];
}

export function PageToolbar({ tools }: PageToolbarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="toolbar" style={[styles.toolbar, { paddingBottom: bottom }]}>
      {tools.map(([icon, label, onPress]) => (
        <IconButton
          key={icon}
          icon={icon}
          label={label}
          disabled={!onPress}
          onPress={() => onPress?.()}
          style={styles.tool}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider },
  tool: { flex: 1, minHeight: size.control },
});
