import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '@/domain/chat/chat';
import { colors, radius, size, space, typography } from '@/styles/theme';

import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ComposerProps {
  text: string;
  /** Of the text as it would be sent. */
  length: number;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** A button before the field. */
  tool?: ReactNode;
}

const COUNTER_FROM = MAX_MESSAGE_LENGTH - 200;
const MOST_LINES = 5;
/** Keeps a last, empty line from collapsing. */
const ZERO_WIDTH_SPACE = '\u200b';

/** It sets no `maxLength`, which would cut a pasted text without a word. */
export function Composer({ text, length, canSend, onChangeText, onSend, tool }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const excess = length - MAX_MESSAGE_LENGTH;
  return (
    <View style={styles.composer}>
      {length >= COUNTER_FROM && (
        <Copy
          role={excess > 0 ? 'alert' : undefined}
          variant="caption"
          color={excess > 0 ? 'danger' : 'textSecondary'}
          style={styles.counter}
        >
          {excess > 0
            ? t('chat.tooLong', { count: excess })
            : t('chat.counter', { length, most: MAX_MESSAGE_LENGTH })}
        </Copy>
      )}
      <View style={styles.row}>
        {tool}
        <View style={[styles.field, focused && styles.focused, excess > 0 && styles.refused]}>
          {/* An unseen copy of the text gives the field its height, so it grows and shrinks alike everywhere. */}
          <Copy aria-hidden numberOfLines={MOST_LINES} style={[styles.words, styles.unseen]}>
            {text + ZERO_WIDTH_SPACE}
          </Copy>
          <TextInput
            multiline
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.brandText}
            value={text}
            onChangeText={onChangeText}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[StyleSheet.absoluteFill, styles.words, styles.input]}
          />
        </View>
        <Touchable
          aria-label={t('chat.send')}
          disabled={!canSend}
          onPress={() => onSend()}
          style={[styles.send, !canSend && styles.idle]}
        >
          <Icon name="send" size={20} color={canSend ? 'onBrand' : 'onDisabled'} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  counter: { textAlign: 'right' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.input,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: space.xl,
  },
  focused: { borderColor: colors.brandText },
  refused: { borderColor: colors.alert },
  words: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.md },
  unseen: { opacity: 0 },
  input: {
    ...typography.body,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  send: {
    width: size.touch + space.xs,
    height: size.touch + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
    borderRadius: radius.pill,
  },
  idle: { backgroundColor: colors.disabled },
});
