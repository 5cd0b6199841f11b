import { askerIn } from '@/domain/chat/chat';

import { chatAt, messagesOf } from '../../functions/src/chat/documents';
import type { AnyChat } from '../../functions/src/chat/reviseChat';
import { db, entityOf } from '../../functions/src/common/firebase';
import { makeAccount } from './samples';
import { makeTie } from './team';

export async function textsStoredIn(chatId: string) {
  return (await messagesOf(chatId).orderBy('sentAt').get()).docs.map((message) => message.get('text'));
}

export const storeTombstone = (chatId: string, senderId: string) =>
  messagesOf(chatId).add({ senderId, fromSupport: askerIn(chatId, senderId) !== null });

/** A leader, then the partners who have joined her first line. */
export async function makeTeam(...names: string[]) {
  const leader = await makeAccount();
  const partners = await Promise.all(names.map((fullName) => makeAccount({ fullName })));
  for (const { uid, fullName: name } of partners) await makeTie(leader, { uid, name, status: 'joined' });
  return [leader, ...partners] as const;
}

export const storedChat = async (chatId: string) => entityOf<AnyChat>(await chatAt(chatId).get());

/** Every path and field that the chats hold, as one text to search. */
export async function everythingInChats() {
  const groups = await Promise.all(
    ['chats', 'messages', 'readMarkers', 'threadMarkers', 'savedReplies'].map((name) =>
      db().collectionGroup(name).get(),
    ),
  );
  return JSON.stringify(groups.flatMap(({ docs }) => docs.map((found) => [found.ref.path, found.data()])));
}
