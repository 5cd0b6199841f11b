import { resendAnswerSchema } from '@/domain/console/contracts';
import type { QueuedRequest } from '@/domain/console/delivery';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { db, entityOf } from '../common/firebase';
import { refusal } from '../common/refusal';
import { claimDelivery, deliverAnswer, reportDelivery } from './deliverAnswer';
import { requestAt } from './findRequest';
import { newActionRecord, stampAction } from './supportActions';

export const resendAnswer = (dependencies: Dependencies): Callable<'resendAnswer'> =>
  callable({
    name: 'resendAnswer',
    access: 'support',
    schema: resendAnswerSchema,
    handle: async ({ id, afterAttempt }, { uid }) => {
      const outcome = await db().runTransaction(async (transaction) => {
        const target = requestAt(id);
        const request = entityOf<QueuedRequest>(await transaction.get(target));
        if (!request) return 'notFound';
        if (!request.delivery || request.erasedAt) return 'nothingToSend';
        const { channel, attempt } = request.delivery;
        if (attempt !== afterAttempt) return 'repeated';
        transaction.update(target, { delivery: claimDelivery(channel, attempt + 1) });
        transaction.create(
          newActionRecord(),
          stampAction(dependencies.settings.team, { agentUid: uid, action: 'resent', target: target.path }),
        );
        return 'claimed';
      });
      if (outcome === 'claimed') return deliverAnswer(dependencies, id);
      if (outcome === 'repeated') return reportDelivery(id);
      throw refusal(outcome);
    },
  });
