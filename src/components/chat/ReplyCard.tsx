import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SavedReply } from '@/domain/chat/savedReply';
import { colors, radius, space } from '@/styles/theme';

import { Copy } from '../Copy';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

interface ReplyCardProps {
  reply: SavedReply;
  onPick: () => void;
  onEdit: () => void;
}

export function ReplyCard({ reply: { title, text }, onPick, onEdit }: ReplyCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <Touchable onPress={() => onPick()} style={styles.texts}>
        <Copy variant="strong">{title}</Copy>
        <Copy variant="small" color="textSecondary" numberOfLines={2}>
          {text}
        </Copy>
      </Touchable>
      <IconButton
        icon="create-outline"
        color="brandText"
        label={t('chat.replies.editNamed', { title })}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingRight: space.xs,
    backgroundColor: colors.input,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: 2, padding: space.md },
});
