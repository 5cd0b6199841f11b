import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';

import type { User } from '@/domain/user';

import { changeEach, db, entityOf } from '../common/firebase';
import { chatsNaming, naming } from './names';
import { refreshChat } from './refreshChat';

export const followMessages = (): object =>
  onDocumentCreated({ document: 'chats/{chatId}/messages/{id}', retry: true }, async ({ params, data }) => {
    // A tombstone has no `sentAt`.
    if (data?.get('sentAt')) await refreshChat(params.chatId, data.get('senderId'));
  });

export const followReadMarkers = (): object =>
  onDocumentWritten({ document: 'chats/{chatId}/threadMarkers/{uid}', retry: true }, ({ params }) =>
    refreshChat(params.chatId),
  );

export const followNames = (): object =>
  onDocumentUpdated({ document: 'users/{uid}', retry: true }, async ({ params: { uid }, data }) => {
    if (data?.before.get('fullName') === data?.after.get('fullName')) return;
    // The event may be an old one.
    const user = entityOf<User>(await db().doc(`users/${uid}`).get());
    if (!user) return;
    await changeEach(chatsNaming(uid).select('kind', 'ownerId'), (batch, chat) =>
      batch.update(chat.ref, naming(chat.data(), uid, user.fullName), { lastUpdateTime: chat.updateTime }),
    );
  });
