import { Timestamp } from 'firebase-admin/firestore';

import { isSupportThread } from '@/domain/chat/chat';
import { chatIdSchema, resolutionSchema } from '@/domain/chat/contracts';

import { type Callable, callable } from '../common/callable';
import { refusal } from '../common/refusal';
import { chatAt, messagesOf, newestOf } from './documents';
import { refreshChat } from './refreshChat';
import { reviseChat } from './reviseChat';

async function setResolution(chatId: string, decide: () => Promise<object | null>): Promise<null> {
  if (!isSupportThread(chatId) || !(await chatAt(chatId).get()).exists) throw refusal('notFound');
  await reviseChat(chatId, async () => ({ resolution: await decide() }));
  await refreshChat(chatId);
  return null;
}

export const resolveThread = (): Callable<'resolveThread'> =>
  callable({
    name: 'resolveThread',
    access: 'support',
    schema: resolutionSchema,
    handle: ({ chatId, lastMessageId }, { uid }) =>
      setResolution(chatId, async () => {
        const last = await newestOf(messagesOf(chatId));
        if (last?.id !== lastMessageId) throw refusal('threadHasNewMessage');
        return { by: uid, at: Timestamp.now(), until: last.get('sentAt') };
      }),
  });

export const reopenThread = (): Callable<'reopenThread'> =>
  callable({
    name: 'reopenThread',
    access: 'support',
    schema: chatIdSchema,
    handle: ({ chatId }) => setResolution(chatId, async () => null),
  });
