import type * as english from '../en/businessChats';
import type { Translated } from '../translated';

export const businessChats: Translated<typeof english.businessChats> = {};

export const businessChatRefusals: typeof english.businessChatRefusals = {};
