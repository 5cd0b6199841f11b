import { Timestamp } from 'firebase-admin/firestore';

import { postSchema } from '@/domain/training/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { changePost } from './changePost';

export const publishPost = ({ settings }: Dependencies): Callable<'publishPost'> =>
  callable({
    name: 'publishPost',
    access: 'support',
    schema: postSchema,
    handle: ({ id, ...content }, { uid }) =>
      changePost(settings.team, {
        id,
        agentUid: uid,
        action: 'published',
        fields: { ...content, sentAt: Timestamp.now(), editedAt: null },
      }),
  });
