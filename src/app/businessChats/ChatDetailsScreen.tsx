import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Awaiting } from '@/components/Awaiting';
import { Copy } from '@/components/Copy';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { VirtualList } from '@/components/VirtualList';
import { membersOf, MIN_MEMBERS, type Person } from '@/domain/businessChats/businessChat';
import { useBlockedIds } from '@/hooks/businessChats/useBlocking';
import { useBusinessChat } from '@/hooks/businessChats/useBusinessChat';
import { useSession } from '@/hooks/useSession';
import { colors, radius, space } from '@/styles/theme';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { Sheet } from '../shell/Sheet';
import { BlockButton } from './BlockButton';
import { ChatActions } from './ChatActions';
import { RemoveButton } from './RemoveButton';

export function ChatDetailsScreen({ route }: ScreenProps<'ChatDetails'>): ReactElement {
  const { t } = useTranslation();
  const { uid } = useSession();
  const blockedIds = useBlockedIds();
  const live = useBusinessChat(route.params.chatId);
  const [selected, select] = useState<Person | null>(null);
  const chat = live.data;
  const title = t('businessChats.details.title');
  if (!chat) {
    return (
      <Screen title={title}>
        <Awaiting live={live} />
      </Screen>
    );
  }

  const members = membersOf(chat).map((member) => ({
    ...member,
    name: member.name || t('businessChats.unnamed'),
  }));
  const close = (): void => select(null);
  const tagsOf = (memberId: string): string =>
    [
      memberId === uid && t('businessChats.details.you'),
      memberId === chat.ownerId && t('businessChats.details.owner'),
      blockedIds.includes(memberId) && t('businessChats.details.blocked'),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Screen title={title} layout="bare">
      <VirtualList
        data={members}
        keyExtractor={(member) => member.uid}
        renderItem={({ item: member, index }) => (
          <View
            style={[styles.member, index === 0 && styles.first, index === members.length - 1 && styles.last]}
          >
            <ListRow
              divided={index > 0}
              leading={<Avatar name={member.name} size={40} />}
              title={member.name}
              subtitle={tagsOf(member.uid)}
              onPress={member.uid === uid ? undefined : () => select(member)}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.identity}>
              <Avatar name={chat.title} size={72} />
              <Copy variant="title" centered style={styles.title}>
                {chat.title}
              </Copy>
            </View>
            <ChatActions chat={chat} />
            <SectionTitle>{t('businessChats.members', { count: members.length })}</SectionTitle>
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selected && (
        <Sheet title={selected.name} onClose={close}>
          {chat.ownerId === uid && members.length > MIN_MEMBERS && (
            <RemoveButton chatId={chat.id} person={selected} onDone={close} />
          )}
          {chat.ownerId === uid && members.length === MIN_MEMBERS && (
            <Notice text={t('businessChats.remove.lastMember')} />
          )}
          <BlockButton person={selected} onDone={close} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.lg, paddingBottom: space.md },
  identity: { alignItems: 'center', gap: space.sm },
  title: { maxWidth: '100%' },
  member: { backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
