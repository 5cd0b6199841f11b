import { replyIdSchema } from '@/domain/chat/contracts';

import { type Callable, callable } from '../common/callable';
import { savedReplies } from './documents';

export const deleteReply = (): Callable<'deleteReply'> =>
  callable({
    name: 'deleteReply',
    access: 'support',
    schema: replyIdSchema,
    handle: async ({ id }) => {
      await savedReplies().doc(id).delete();
      return null;
    },
  });
