import { chatAt, emptyChat, markersOf, messagesOf } from '../chat/documents';
import { chatsNaming, unnaming } from '../chat/names';
import { refreshChat } from '../chat/refreshChat';
import { reviseChat } from '../chat/reviseChat';
import { deleteEach } from '../common/firebase';
import type { PersonalDataKeeper } from '../common/personalData';
import { leave } from './membership';

async function eraseFrom(chatId: string, uid: string): Promise<void> {
  await leave(chatId, uid);
  if (!(await chatAt(chatId).get()).exists) return emptyChat(chatId);
  await deleteEach(messagesOf(chatId).where('senderId', '==', uid));
  await markersOf(chatId).doc(uid).delete();
  await refreshChat(chatId);
  // The name goes last: a repeated run finds the chat by it.
  await reviseChat(chatId, async () => unnaming(uid));
}

export const businessChatKeeper: PersonalDataKeeper = {
  deleteAccount: async (uid) => {
    const { docs } = await chatsNaming(uid).where('kind', '==', 'business').select().get();
    await Promise.all(docs.map(({ id }) => eraseFrom(id, uid)));
  },
};
