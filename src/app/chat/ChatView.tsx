import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Awaiting } from '@/components/Awaiting';
import { Aside } from '@/components/chat/Aside';
import { Composer } from '@/components/chat/Composer';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useParts } from '@/contexts/PartsContext';
import type { Line } from '@/domain/chat/timeline';
import type { Conversation } from '@/hooks/chat/useConversation';
import { useMessageDraft } from '@/hooks/chat/useMessageDraft';
import { useOnline } from '@/hooks/useNetwork';
import { space } from '@/styles/theme';

import { ChatHistory } from './ChatHistory';
import { MessageSheet } from './MessageSheet';

interface ChatViewProps {
  conversation: Conversation;
  /** Null where a bubble needs no name. */
  authorOf: (line: Line) => string | null;
  /** Senders whose words are not shown. */
  hiddenIds?: (string | null)[];
  /** What a chat with no messages says. */
  empty: ReactNode;
  /** Stands above the very first message. */
  intro?: ReactNode;
  /** Stands in place of the composer until the person may write. */
  gate?: ReactNode;
  /** A button before the composer's field. */
  tool?: ReactNode;
  /** What else can be done with a message, besides copying it. */
  renderActions?: (line: Line, close: () => void) => ReactNode;
}

/** Apart from the list, so that typing redraws nothing else. */
const DraftComposer = memo(function DraftComposer({
  address,
  tool,
}: {
  address: string;
  tool: ReactNode;
}): ReactElement {
  return <Composer {...useMessageDraft(address)} tool={tool} />;
});

/** The one chat: a person's support thread, an agent's view of it, and a business chat. */
export function ChatView(props: ChatViewProps): ReactElement {
  const { conversation, authorOf, hiddenIds = [], empty, intro, gate, tool, renderActions } = props;
  const { address, history, lines } = conversation;
  const { t } = useTranslation();
  const online = useOnline();
  const { KeyboardAvoidingContainer } = useParts();
  const [selectedId, select] = useState<string | null>(null);
  const selected = lines.find(({ id }) => id === selectedId);
  const close = (): void => select(null);

  return (
    <KeyboardAvoidingContainer style={styles.room}>
      {lines.length > 0 ? (
        <ChatHistory
          conversation={conversation}
          authorOf={authorOf}
          hiddenIds={hiddenIds}
          intro={intro}
          onSelect={select}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.blank}>
          {history.data ? empty : <Awaiting live={history} />}
        </ScrollView>
      )}
      {history.status === 'error' && lines.length > 0 && (
        <Aside
          icon="alert-circle-outline"
          text={t('chat.historyFailed')}
          action={{ label: t('common.retry'), onPress: history.retry }}
        />
      )}
      {(!online || history.status === 'offline') && <OfflineBanner text={t('chat.offline')} />}
      {gate || <DraftComposer address={address} tool={tool} />}
      {selected && (
        <MessageSheet
          line={selected}
          author={authorOf(selected)}
          hidden={hiddenIds.includes(selected.senderId)}
          onClose={close}
        >
          {renderActions?.(selected, close)}
        </MessageSheet>
      )}
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  blank: { flexGrow: 1, padding: space.lg },
});
