import { MAX_MESSAGE_LENGTH } from '@/domain/chat/chat';
import { cleanText } from '@/domain/text';
import { draftsStore, dropDraft, readDraft, saveDraft } from '@/stores/drafts';
import { messageDraftId, queueMessage } from '@/stores/outbox';

interface MessageDraft {
  text: string;
  /** Of the text as it would be sent. */
  length: number;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

const isSendable = ({ length }: string): boolean => length > 0 && length <= MAX_MESSAGE_LENGTH;
const draftFor = (address: string): string =>
  readDraft<{ text: string }>(messageDraftId(address))?.text ?? '';

function keepDraft(address: string, text: string): void {
  if (text) saveDraft(messageDraftId(address), { text });
  else dropDraft(messageDraftId(address));
}

/** Puts a text under whatever is typed already. */
export function addToDraft(address: string, text: string): void {
  keepDraft(address, `${draftFor(address).trimEnd()}\n${text}`.trimStart());
}

/** What is typed in a chat. It is kept, across restarts, until it goes to the outbox. */
export function useMessageDraft(address: string): MessageDraft {
  const text = draftsStore(() => draftFor(address));
  const clean = cleanText(text);
  return {
    text,
    length: clean.length,
    canSend: isSendable(clean),
    onChangeText: (typed) => keepDraft(address, typed),
    onSend: () => {
      // Read afresh, so that the second tap of a double tap finds nothing.
      const message = cleanText(draftFor(address));
      if (!isSendable(message)) return;
      queueMessage(address, message);
      keepDraft(address, '');
    },
  };
}
