import { object } from 'yup';

import { consentFields } from '../consent/contracts';
import { idField, lineField, paragraphsField } from '../fields';
import { MAX_MESSAGE_LENGTH } from './chat';
import type { SavedReply } from './savedReply';

const MAX_REPLY_TITLE = 60;

export const noInputSchema = object({});
export const openThreadSchema = object({ consentVersion: consentFields.consentVersion });
export const chatIdSchema = object({ chatId: idField() });
export const resolutionSchema = chatIdSchema.shape({ lastMessageId: idField() });
export const replyIdSchema = object({ id: idField() });
export const replyTextSchema = object({
  title: lineField(MAX_REPLY_TITLE),
  text: paragraphsField(MAX_MESSAGE_LENGTH),
});
export const savedReplySchema = replyTextSchema.concat(replyIdSchema);

export interface ChatCallables {
  openSupportThread: { input: { consentVersion: number }; output: null };
  /** `lastMessageId` is the newest message that the agent has seen. */
  resolveThread: { input: { chatId: string; lastMessageId: string }; output: null };
  reopenThread: { input: { chatId: string }; output: null };
  saveReply: { input: SavedReply; output: null };
  deleteReply: { input: { id: string }; output: null };
}

export type ChatRefusal = 'chatConsentMissing' | 'threadHasNewMessage' | 'tooManyReplies';
