import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { StatePanel } from '@/components/StatePanel';
import { showToast } from '@/components/Toasts';
import type { Line } from '@/domain/chat/timeline';
import { useBlockedIds } from '@/hooks/businessChats/useBlocking';
import { useBusinessChat } from '@/hooks/businessChats/useBusinessChat';
import { colors, space } from '@/styles/theme';

import { ChatView } from '../chat/ChatView';
import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { SafetyActions } from './SafetyActions';

export function BusinessChatScreen({ navigation, route }: ScreenProps<'BusinessChat'>): ReactElement {
  const { chatId } = route.params;
  const { t } = useTranslation();
  const { data: chat, ended } = useBusinessChat(chatId);
  const blockedIds = useBlockedIds();

  useEffect(() => {
    if (!ended) return;
    navigation.popToTop();
    showToast(t(`businessChats.${ended}`), 'info');
  }, [ended, navigation, t]);

  const title = chat?.title ?? route.params.title;
  const openDetails = (): void => navigation.navigate('ChatDetails', { chatId });
  const names = chat?.names;
  const getAuthor = useCallback(
    ({ mark, senderId }: Line) => (mark ? null : names?.[senderId ?? ''] || t('businessChats.unnamed')),
    [names, t],
  );
  return (
    <Screen
      title={title}
      subtitle={chat ? t('businessChats.members', { count: chat.memberIds.length }) : undefined}
      layout="bare"
      offlineText={null}
      actions={
        <IconButton
          icon="people-outline"
          color="onBrand"
          label={t('businessChats.details.title')}
          onPress={openDetails}
        />
      }
    >
      <ChatView
        address={chatId}
        // A deleted account loses its name and its messages. The listener misses the deletion of those past its limit.
        senderIds={chat?.namedIds}
        getAuthor={getAuthor}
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
        renderActions={(line, close) => {
          const name = getAuthor(line);
          if (!name || !line.senderId) return null;
          return (
            <SafetyActions
              message={line}
              author={{ uid: line.senderId, name }}
              chatTitle={title}
              onDone={close}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  alone: { padding: space.md, backgroundColor: colors.card },
});
