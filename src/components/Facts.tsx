import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/styles/theme';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';

interface FactsProps {
  /** A fact with no text is left out. */
  facts: [icon: IconName, text: string | null | undefined | false][];
}

/** The icon-and-text lines of a card. */
export function Facts({ facts }: FactsProps): ReactElement {
  return (
    <View style={styles.list}>
      {facts.map(([icon, text], index) =>
        text ? (
          <View key={index} style={styles.fact}>
            <View style={styles.icon}>
              <Icon name={icon} size={16} color="textSecondary" />
            </View>
            <Copy variant="small" style={styles.text}>
              {text}
            </Copy>
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  fact: { flexDirection: 'row', gap: space.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1, minWidth: 0 },
});
