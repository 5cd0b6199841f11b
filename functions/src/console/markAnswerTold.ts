import { Timestamp } from 'firebase-admin/firestore';

import { requestIdSchema } from '@/domain/console/contracts';
import { UNDELIVERED } from '@/domain/console/delivery';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { requestAt } from './findRequest';
import { newActionRecord, stampAction } from './supportActions';

/** Closes a delivery that will never succeed, such as one to a mistyped address. */
export const markAnswerTold = ({ settings }: Dependencies): Callable<'markAnswerTold'> =>
  callable({
    name: 'markAnswerTold',
    access: 'support',
    schema: requestIdSchema,
    handle: async ({ id }, { uid }) => {
      const target = requestAt(id);
      const found = await db().runTransaction(async (transaction) => {
        const request = await transaction.get(target);
        if (UNDELIVERED.includes(request.get('delivery.state'))) {
          transaction.update(target, { 'delivery.state': 'told', 'delivery.at': Timestamp.now() });
          transaction.create(
            newActionRecord(),
            stampAction(settings.team, { agentUid: uid, action: 'told', target: target.path }),
          );
        }
        return request.exists;
      });
      if (!found) throw refusal('notFound');
      return null;
    },
  });
