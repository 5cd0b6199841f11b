import type * as english from '../en/chat';
import type { Translated } from '../translated';

export const chat: Translated<typeof english.chat> = {};

export const chatRefusals: typeof english.chatRefusals = {};
