import type { ChatRefusal } from '@/domain/chat/contracts';

export const chat = {};

export const chatRefusals: Record<ChatRefusal, string> = {};
