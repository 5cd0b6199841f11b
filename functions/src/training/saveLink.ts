import { linkSchema } from '@/domain/training/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { db } from '../common/firebase';
import { newActionRecord, stampAction } from '../console/supportActions';

export const saveLink = ({ settings }: Dependencies): Callable<'saveLink'> =>
  callable({
    name: 'saveLink',
    access: 'support',
    schema: linkSchema,
    handle: async (link, { uid }) => {
      const target = db().doc(`links/${link.key}`);
      const action = stampAction(settings.team, { agentUid: uid, action: 'edited', target: target.path });
      await db().batch().set(target, link).create(newActionRecord(), action).commit();
      return null;
    },
  });
