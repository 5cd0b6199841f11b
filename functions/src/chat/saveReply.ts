import { Timestamp } from 'firebase-admin/firestore';

import { savedReplySchema } from '@/domain/chat/contracts';
import { MAX_SAVED_REPLIES } from '@/domain/chat/savedReply';

import { type Callable, callable } from '../common/callable';
import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { savedReplies } from './documents';

export const saveReply = (): Callable<'saveReply'> =>
  callable({
    name: 'saveReply',
    access: 'support',
    schema: savedReplySchema,
    handle: async ({ id, title, text }, { uid }) => {
      const saved = await db().runTransaction(async (transaction) => {
        const { docs } = await transaction.get(savedReplies().select());
        if (docs.filter((reply) => reply.id !== id).length >= MAX_SAVED_REPLIES) return false;
        transaction.set(savedReplies().doc(id), { title, text, updatedBy: uid, updatedAt: Timestamp.now() });
        return true;
      });
      if (!saved) throw refusal('tooManyReplies', { values: { most: MAX_SAVED_REPLIES } });
      return null;
    },
  });
