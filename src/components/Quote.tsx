import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/styles/theme';

import { Copy } from './Copy';

interface QuoteProps {
  caption: string;
  text: string;
}

/** Someone's words inside a card, such as support's note. */
export function Quote({ caption, text }: QuoteProps): ReactElement {
  return (
    <View style={styles.quote}>
      <Copy variant="caption" color="textSecondary">
        {caption}
      </Copy>
      <Copy variant="small" selectable>
        {text}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: 2, padding: space.md, backgroundColor: colors.input, borderRadius: radius.control },
});
