import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { StatePanel } from '@/components/StatePanel';
import { showToast } from '@/components/Toasts';
import type { Person } from '@/domain/businessChats/businessChat';
import type { Message } from '@/domain/chat/chat';
import { useBlockedIds } from '@/hooks/businessChats/useBlocking';
import { useBusinessChat } from '@/hooks/businessChats/useBusinessChat';
import { useConversation } from '@/hooks/chat/useConversation';
import { colors, space } from '@/styles/theme';

import { ChatView } from '../chat/ChatView';
import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { SafetyActions } from './SafetyActions';

export function BusinessChatScreen({ navigation, route }: ScreenProps<'BusinessChat'>): ReactElement {
  const { chatId } = route.params;
  const { t } = useTranslation();
  const conversation = useConversation(chatId);
  const { data: chat, ended } = useBusinessChat(chatId);
  const blockedIds = useBlockedIds();

  useEffect(() => {
    if (!ended) return;
    navigation.popToTop();
    showToast(t(`businessChats.${ended}`), 'info');
  }, [ended, navigation, t]);

  const title = chat?.title ?? route.params.title;
  const openDetails = useCallback(() => navigation.navigate('ChatDetails', { chatId }), [chatId, navigation]);
  const authorOf = ({ senderId }: Message): Person => {
    const uid = senderId ?? '';
    return { uid, name: chat?.names[uid] || t('businessChats.unnamed') };
  };
  // A deleted account loses its name and its messages. The listener misses the deletion of those past its limit.
  const lines = conversation.lines.filter(({ senderId }) => !chat || (senderId ?? '') in chat.names);
  const headerActions = useMemo(
    () => (
      <IconButton
        icon="people-outline"
        color="onBrand"
        label={t('businessChats.details.title')}
        onPress={openDetails}
      />
    ),
    [openDetails, t],
  );
  return (
    <Screen
      title={title}
      subtitle={chat ? t('businessChats.members', { count: chat.memberIds.length }) : undefined}
      layout="bare"
      offlineText={null}
      actions={headerActions}
    >
      <ChatView
        conversation={{ ...conversation, lines }}
        authorOf={(line) => (line.mark ? null : authorOf(line).name)}
        hiddenIds={blockedIds}
        empty={
          <StatePanel
            icon="chatbubbles-outline"
            title={t('businessChats.noMessages')}
            text={t('businessChats.sayHello')}
          />
        }
        gate={
          chat?.memberIds.length === 1 && (
            <View style={styles.alone}>
              <Notice
                text={t('businessChats.alone')}
                action={{ label: t('businessChats.details.manage'), onPress: openDetails }}
              />
            </View>
          )
        }
        renderActions={(line, close) =>
          !line.mark && (
            <SafetyActions message={line} author={authorOf(line)} chatTitle={title} onDone={close} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  alone: { padding: space.md, backgroundColor: colors.card },
});
