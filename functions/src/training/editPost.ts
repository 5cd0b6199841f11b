import { Timestamp } from 'firebase-admin/firestore';

import { postSchema } from '@/domain/training/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { changePost } from './changePost';

export const editPost = ({ settings }: Dependencies): Callable<'editPost'> =>
  callable({
    name: 'editPost',
    access: 'support',
    schema: postSchema,
    handle: ({ id, ...content }, { uid }) =>
      changePost(settings.team, {
        id,
        agentUid: uid,
        action: 'edited',
        fields: { ...content, editedAt: Timestamp.now() },
      }),
  });
