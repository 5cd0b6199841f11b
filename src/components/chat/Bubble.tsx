import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Line } from '@/domain/chat/timeline';
import { colors, space, tones } from '@/styles/theme';

import { Copy } from '../Copy';
import { Touchable } from '../Touchable';
import { MessageText } from './MessageText';
import { Stamp } from './Stamp';

interface BubbleProps {
  line: Line;
  author: string | null;
  /** From someone whom the reader has blocked. */
  hidden: boolean;
  onPress: () => void;
  onOpenLink: (url: string) => void;
}

export function Bubble({ line, author, hidden, onPress, onOpenLink }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { text, sentAt, mark } = line;
  return (
    // Not a button, since a button may hold no links.
    <Touchable
      role="article"
      accessibilityHint={t('chat.actionsHint')}
      onPress={onPress}
      onLongPress={onPress}
      style={[styles.bubble, mark ? styles.own : styles.others, mark === 'failed' && styles.failed]}
    >
      {author ? (
        <Copy variant="label" color="brandText" numberOfLines={1}>
          {author}
        </Copy>
      ) : null}
      {hidden ? (
        <Copy variant="small" color="textSecondary" style={styles.hidden}>
          {t('businessChats.block.hidden')}
        </Copy>
      ) : (
        <MessageText text={text} onOpenLink={onOpenLink} />
      )}
      <Stamp sentAt={sentAt} mark={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: space.lg,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.ownBubble, borderBottomRightRadius: space.xs },
  others: { alignSelf: 'flex-start', backgroundColor: colors.card, borderBottomLeftRadius: space.xs },
  failed: { backgroundColor: tones.bad.fill },
  hidden: { fontStyle: 'italic' },
});
