import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/styles/theme';

import { Copy } from '../Copy';
import { Touchable } from '../Touchable';

interface FoldedTextProps {
  text: string;
}

const FOLDED_LINES = 5;
/** More than a phone's line holds, so that "Read more" always has something to show. */
const LETTERS_A_LINE = 60;

export function FoldedText({ text }: FoldedTextProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const lines = text
    .split('\n')
    .reduce((sum, { length }) => sum + Math.max(1, Math.ceil(length / LETTERS_A_LINE)), 0);
  const long = lines > FOLDED_LINES;
  const folded = long && !open;
  return (
    <View>
      {/* Android ignores the line limit of selectable text. */}
      <Copy selectable={!folded} numberOfLines={folded ? FOLDED_LINES : undefined}>
        {text}
      </Copy>
      {long && (
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
          <Copy variant="label" color="brandText">
            {t(open ? 'training.post.less' : 'training.post.more')}
          </Copy>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center', marginBottom: -space.md },
});
