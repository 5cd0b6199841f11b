import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Awaiting } from '@/components/Awaiting';
import { Button } from '@/components/Button';
import { Aside } from '@/components/chat/Aside';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { StatePanel } from '@/components/StatePanel';
import type { Line } from '@/domain/chat/timeline';
import { useFailedAddresses } from '@/hooks/chat/useFailedMessages';
import { addToDraft } from '@/hooks/chat/useMessageDraft';
import { useThread } from '@/hooks/chat/useThread';
import { useLocale } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import { formatDate } from '@/utils/dates';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { ChatView } from './ChatView';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import { ThreadBar } from './ThreadBar';
import { agentName, askerName, askerRole } from './threadTexts';

/** A person's support thread, as an agent sees it. */
export function SupportThreadScreen({ navigation, route }: ScreenProps<'SupportThread'>): ReactElement {
  const { chatId } = route.params;
  const { t } = useTranslation();
  const locale = useLocale();
  const { uid } = useSession();
  const hasFailedReply = useFailedAddresses().includes(chatId);
  const live = useThread(chatId);
  const [picking, setPicking] = useState(false);
  const thread = live.data;
  const names = thread?.names;
  const getAuthor = useCallback(
    (line: Line) => (line.fromSupport && line.senderId !== uid ? agentName(names, line, t) : null),
    [names, t, uid],
  );

  const gone = (
    <StatePanel
      icon="chatbubbles-outline"
      title={t('chat.inbox.gone.title')}
      text={t('chat.inbox.gone.text')}
    >
      <Button label={t('common.close')} onPress={navigation.goBack} />
    </StatePanel>
  );
  // The thread was deleted with replies still in the outbox. The agent can copy or delete them.
  if (thread === null && hasFailedReply) {
    return (
      <Screen title={t('chat.support.title')} layout="bare" offlineText={null}>
        <ChatView
          address={chatId}
          // The cache may still hold the erased messages.
          senderIds={[]}
          empty={gone}
          gate={<Notice title={t('chat.inbox.gone.title')} text={t('chat.inbox.gone.text')} />}
        />
      </Screen>
    );
  }
  if (thread === null || live.error) {
    return (
      <Screen title={t('chat.support.title')}>{thread === null ? gone : <Awaiting live={live} />}</Screen>
    );
  }

  const insertReply = (text: string): void => {
    addToDraft(chatId, text);
    setPicking(false);
  };
  return (
    <Screen
      title={thread ? askerName(thread, t) : t('chat.support.title')}
      subtitle={thread && `${askerRole(thread, t)} · ${t(`chat.inbox.status.${thread.status}`)}`}
      layout="bare"
      offlineText={null}
    >
      <ChatView
        address={chatId}
        getAuthor={getAuthor}
        renderBar={(newestId) => thread && <ThreadBar thread={thread} newestId={newestId} />}
        empty={gone}
        intro={
          thread && (
            <Aside
              icon="shield-checkmark-outline"
              text={t('chat.support.consentGiven', { date: formatDate(thread.consentAt, locale) })}
            />
          )
        }
        tool={
          <IconButton
            icon="flash-outline"
            color="brandText"
            label={t('chat.replies.title')}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && <SavedRepliesSheet onPick={insertReply} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
