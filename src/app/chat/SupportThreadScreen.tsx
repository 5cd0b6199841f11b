import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Awaiting } from '@/components/Awaiting';
import { Button } from '@/components/Button';
import { Aside } from '@/components/chat/Aside';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { StatePanel } from '@/components/StatePanel';
import { useConversation } from '@/hooks/chat/useConversation';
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
  const conversation = useConversation(chatId);
  const live = useThread(chatId);
  const [picking, setPicking] = useState(false);
  const thread = live.data;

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
  if (thread === null && conversation.lines.some(({ mark }) => mark === 'failed')) {
    return (
      <Screen title={t('chat.support.title')} layout="bare" offlineText={null}>
        <ChatView
          conversation={conversation}
          authorOf={() => null}
          empty={gone}
          gate={<Notice title={t('chat.inbox.gone.title')} text={t('chat.inbox.gone.text')} />}
        />
      </Screen>
    );
  }
  if (!thread || live.error) {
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
      title={askerName(thread, t)}
      subtitle={`${askerRole(thread, t)} · ${t(`chat.inbox.status.${thread.status}`)}`}
      layout="bare"
      offlineText={null}
    >
      <ThreadBar thread={thread} newestId={conversation.history.data?.[0]?.id} />
      <ChatView
        conversation={conversation}
        authorOf={(line) => (line.fromSupport && line.senderId !== uid ? agentName(thread, line, t) : null)}
        empty={gone}
        intro={
          <Aside
            icon="shield-checkmark-outline"
            text={t('chat.support.consentGiven', { date: formatDate(thread.consentAt, locale) })}
          />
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
