import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Aside } from '@/components/chat/Aside';
import { ChatRow } from '@/components/chat/ChatRow';
import { LiveList } from '@/components/LiveList';
import { StatePanel } from '@/components/StatePanel';
import { StatusPill } from '@/components/StatusPill';
import type { BusinessChat } from '@/domain/businessChats/businessChat';
import { givenName } from '@/domain/greeting';
import { useBlockedIds, useBlocking } from '@/hooks/businessChats/useBlocking';
import { useChatList } from '@/hooks/businessChats/useChatList';
import { useFailedAddresses } from '@/hooks/chat/useFailedMessages';
import { useSession } from '@/hooks/useSession';

export function ChatsPane(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uid } = useSession();
  const chats = useChatList();
  const failedIn = useFailedAddresses();
  const blockedIds = useBlockedIds();
  const { unblockAll } = useBlocking();

  const lastWords = ({ lastMessage, names }: BusinessChat): string => {
    if (!lastMessage?.senderId) return t('businessChats.noMessages');
    const { senderId, text } = lastMessage;
    if (senderId === uid) return t('chat.ownPreview', { text });
    if (blockedIds.includes(senderId)) return t('businessChats.block.hidden');
    return t('chat.preview', { name: givenName(names[senderId] || t('businessChats.unnamed')), text });
  };
  return (
    <LiveList
      live={chats}
      header={
        <>
          <Button icon="add" label={t('businessChats.new')} onPress={() => navigation.navigate('NewChat')} />
          {blockedIds.length > 0 && (
            <Aside
              icon="ban-outline"
              text={t('businessChats.block.count', { count: blockedIds.length })}
              action={{ label: t('businessChats.block.undoAll'), onPress: unblockAll.run }}
            />
          )}
        </>
      }
      renderItem={(chat) => (
        <ChatRow
          title={chat.title}
          preview={lastWords(chat)}
          activeAt={chat.activeAt}
          unread={chat.unread}
          status={failedIn.includes(chat.id) && <StatusPill tone="bad" label={t('chat.mark.failed')} />}
          onPress={() => navigation.navigate('BusinessChat', { chatId: chat.id, title: chat.title })}
        />
      )}
      empty={
        <StatePanel
          icon="chatbubbles-outline"
          title={t('businessChats.empty.title')}
          text={t('businessChats.empty.text')}
        />
      }
    />
  );
}
