import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { textParts } from '@/domain/chat/textParts';
import { tones } from '@/styles/theme';

import { Copy } from '../Copy';

interface MessageTextProps {
  text: string;
  onOpenLink: (url: string) => void;
}

export function MessageText({ text, onOpenLink }: MessageTextProps): ReactElement {
  const parts = useMemo(() => textParts(text), [text]);
  return (
    <Copy>
      {parts.map(({ text: words, url }, index) =>
        url ? (
          <Copy key={index} role="link" onPress={() => onOpenLink(url)} style={styles.link}>
            {words}
          </Copy>
        ) : (
          words
        ),
      )}
    </Copy>
  );
}

const styles = StyleSheet.create({
  link: { color: tones.info.ink, textDecorationLine: 'underline' },
});
