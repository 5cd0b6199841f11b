import { isToday } from 'date-fns/isToday';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '@/domain/locale';
import { colors, radius, shadows, space } from '@/styles/theme';
import { formatDay, formatTime } from '@/utils/dates';

import { Avatar } from '../Avatar';
import { Copy } from '../Copy';
import { CountBadge } from '../CountBadge';
import { Touchable } from '../Touchable';

interface ChatRowProps {
  title: string;
  /** Where the title is not a name to take initials from. */
  avatarName?: string;
  preview: string;
  activeAt: number;
  unread: number;
  /** Stands under the preview. */
  status?: ReactNode;
  onPress: () => void;
}

/** A chat in a list: support's inbox and a partner's chats alike. */
export function ChatRow({
  title,
  avatarName = title,
  preview,
  activeAt,
  unread,
  status,
  onPress,
}: ChatRowProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, unread > 0 && styles.unread]}>
      <Avatar name={avatarName} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Copy variant="strong" numberOfLines={2} style={styles.wide}>
            {title}
          </Copy>
          <Copy variant="caption" color="textSecondary" style={styles.time}>
            {isToday(activeAt) ? formatTime(activeAt) : formatDay(activeAt, i18n.language as Locale)}
          </Copy>
        </View>
        <View style={styles.line}>
          <Copy
            variant="small"
            color={unread > 0 ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.wide}
          >
            {preview}
          </Copy>
          <CountBadge count={unread} />
        </View>
        {status}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    ...shadows.card,
  },
  unread: { backgroundColor: colors.brandWash },
  texts: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  wide: { flex: 1, minWidth: 0 },
  time: { paddingTop: space.xs },
});
