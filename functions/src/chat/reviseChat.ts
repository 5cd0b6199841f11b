import { GrpcStatus } from 'firebase-admin/firestore';

import type { BusinessChat } from '@/domain/businessChats/businessChat';
import type { SupportThread } from '@/domain/chat/chat';

import { entityOf } from '../common/firebase';
import { chatAt } from './documents';

export type AnyChat = SupportThread | BusinessChat;

const MOST_ROUNDS = 10;
const OVERTAKEN: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/**
 * Writes what `revise` works out, and starts again if the chat changed meanwhile. A transaction would lock
 * the messages that it reads and hold their senders up. A chat that is gone stays gone.
 */
export async function reviseChat(chatId: string, revise: (chat: AnyChat) => Promise<object>): Promise<void> {
  for (let round = 1; ; round += 1) {
    const found = await chatAt(chatId).get();
    const chat = entityOf<AnyChat>(found);
    if (chat?.kind !== 'support' && chat?.kind !== 'business') return;
    const change = await revise(chat);
    try {
      await found.ref.update(change, { lastUpdateTime: found.updateTime });
      return;
    } catch (error) {
      if (round === MOST_ROUNDS || !OVERTAKEN.includes((error as { code?: unknown }).code)) throw error;
    }
  }
}
