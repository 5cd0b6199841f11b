import { array, object } from 'yup';

import { chatIdSchema } from '../chat/contracts';
import { idField, lineField } from '../fields';
import type { Contact } from './businessChat';

export const MAX_TITLE_LENGTH = 80;

// Strict, or yup would read a text as JSON.
const memberIds = array(idField()).strict().typeError('invalid').required('required');

export const chatTitleSchema = object({ title: lineField(MAX_TITLE_LENGTH) });
export const newChatFormSchema = chatTitleSchema.shape({ memberIds });
export const newChatSchema = newChatFormSchema.shape({ key: idField() });
export const newMembersSchema = chatIdSchema.shape({ memberIds });
export const memberSchema = chatIdSchema.shape({ memberId: idField() });

export interface NewChat {
  title: string;
  /** Without the owner. */
  memberIds: string[];
}

export interface BusinessChatCallables {
  listChatContacts: { input: object; output: Contact[] };
  createChat: { input: NewChat & { key: string }; output: { chatId: string } };
  addChatMembers: { input: { chatId: string; memberIds: string[] }; output: null };
  removeChatMember: { input: { chatId: string; memberId: string }; output: null };
  leaveChat: { input: { chatId: string }; output: null };
}

export type BusinessChatRefusal =
  'tooFewMembers' | 'tooManyMembers' | 'notYourContact' | 'memberUnavailable' | 'tooManyBlocked';
