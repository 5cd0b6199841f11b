import { supportThreadId } from '@/domain/chat/chat';

import { changeEach, db, deleteEach } from '../common/firebase';
import type { PersonalDataKeeper } from '../common/personalData';
import { chatAt, chats, emptyChat, savedReplies } from './documents';
import { mergeThreads } from './mergeThreads';
import { chatsNaming, unnaming } from './names';

/** The thread goes first: the rules take no message without it. */
async function eraseThread(uid: string): Promise<void> {
  await chatAt(supportThreadId(uid)).delete();
  await emptyChat(supportThreadId(uid));
}

/** An agent's answers stay with the people who got them, signed by no one. */
async function forgetAgent(uid: string): Promise<void> {
  const replies = db()
    .collectionGroup('messages')
    .where('senderId', '==', uid)
    .where('fromSupport', '==', true);
  const threads = chats().where('kind', '==', 'support');
  await changeEach(replies, (batch, { ref }) => batch.update(ref, { senderId: null }));
  await Promise.all([
    changeEach(chatsNaming(uid).where('kind', '==', 'support'), (batch, { ref }) =>
      batch.update(ref, unnaming(uid)),
    ),
    ...Object.entries({
      'lastMessage.senderId': threads,
      'resolution.by': threads,
      updatedBy: savedReplies(),
    }).map(([field, holders]) =>
      changeEach(holders.where(field, '==', uid), (batch, { ref }) => batch.update(ref, { [field]: null })),
    ),
  ]);
}

export const chatKeeper: PersonalDataKeeper = {
  moveToAccount: mergeThreads,
  withdrawConsent: eraseThread,
  deleteAccount: async (uid) => {
    await eraseThread(uid);
    await forgetAgent(uid);
    await deleteEach(db().collectionGroup('threadMarkers').where('uid', '==', uid));
  },
  eraseByPhone: (phone) =>
    changeEach(chats().where('guestPhone', '==', phone), (batch, thread) =>
      batch.update(thread.ref, { guestPhone: null, [`names.${thread.get('ownerId')}`]: '' }),
    ),
};
