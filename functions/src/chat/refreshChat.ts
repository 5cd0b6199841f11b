import type { SupportThread } from '@/domain/chat/chat';
import type { RegistrationRequest } from '@/domain/requests/request';
import type { User } from '@/domain/user';

import { db, entityOf } from '../common/firebase';
import { asLastMessage, messagesOf, newestOf } from './documents';
import { naming } from './names';
import { reviseChat } from './reviseChat';
import { threadSummary } from './threadSummary';

/** A guest has no profile, so they go by the name on their newest request. */
async function introduction(thread: SupportThread, uid: string): Promise<object> {
  const user = entityOf<User>(await db().doc(`users/${uid}`).get());
  if (user) return naming(thread, uid, user.fullName);
  if (!thread.guest || uid !== thread.ownerId) return {};
  const requests = db().collection('registrationRequests').where('submittedBy', '==', uid);
  const [newest] = (await requests.orderBy('createdAt', 'desc').limit(1).get()).docs;
  if (!newest) return {};
  const { applicantName, phone } = entityOf<RegistrationRequest>(newest);
  return { ...naming(thread, uid, applicantName), guestPhone: phone || null };
}

/**
 * Brings a chat's summary up to its messages, and names a sender who is new to a thread. It reads the
 * present state and not an event, so runs may repeat and come in any order.
 */
export function refreshChat(chatId: string, senderId?: string): Promise<void> {
  return reviseChat(chatId, async (chat) => {
    if (chat.kind === 'business') {
      const last = await newestOf(messagesOf(chatId));
      return { lastMessage: asLastMessage(last), ...(last && { activeAt: last.get('sentAt') }) };
    }
    const [summary, name] = await Promise.all([
      threadSummary(chat),
      senderId && !chat.names[senderId] ? introduction(chat, senderId) : {},
    ]);
    return { ...summary, ...name };
  });
}
