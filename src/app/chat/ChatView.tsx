import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Composer } from '@/components/chat/Composer';
import { useParts } from '@/contexts/PartsContext';
import { useMessageDraft } from '@/hooks/chat/useMessageDraft';
import { useSession } from '@/hooks/useSession';

import { ChatHistory, type ChatHistoryProps } from './ChatHistory';

interface ChatViewProps extends ChatHistoryProps {
  /** Replaces the composer until the person may write. */
  gate?: ReactNode;
  /** A button before the composer's field. */
  tool?: ReactNode;
}

function DraftComposer({ address, tool }: Pick<ChatViewProps, 'address' | 'tool'>): ReactElement {
  return <Composer {...useMessageDraft(address)} tool={tool} />;
}

/**
 * A support thread or a business chat. The history and the composer each hold their own state, so that neither a
 * message nor a keystroke renders the screen around them.
 */
export function ChatView({ gate, tool, ...historyProps }: ChatViewProps): ReactElement {
  const { KeyboardAvoidingContainer } = useParts();
  const { user } = useSession();
  return (
    <KeyboardAvoidingContainer style={styles.container}>
      <ChatHistory key={user?.id} {...historyProps} />
      {gate || <DraftComposer address={historyProps.address} tool={tool} />}
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
