import { onDocumentDeleted } from 'firebase-functions/firestore';

import { emptyChat } from '../chat/documents';

export const emptyDeletedChat = (): object =>
  onDocumentDeleted({ document: 'chats/{chatId}', retry: true }, async ({ params, data }) => {
    // A guest's thread is deleted before its messages move to the account's.
    if (data?.get('kind') === 'business') await emptyChat(params.chatId);
  });
