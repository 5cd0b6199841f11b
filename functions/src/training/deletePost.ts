import { postIdSchema } from '@/domain/training/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { changePost } from './changePost';

export const deletePost = ({ settings }: Dependencies): Callable<'deletePost'> =>
  callable({
    name: 'deletePost',
    access: 'support',
    schema: postIdSchema,
    handle: ({ id }, { uid }) =>
      changePost(settings.team, { id, agentUid: uid, action: 'deleted', fields: null }),
  });
