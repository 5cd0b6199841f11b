import { decideRequestSchema } from '@/domain/console/contracts';
import { channelFor, needsLink } from '@/domain/console/delivery';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { decideSubmission } from '../submissions/decide';
import { claimDelivery, deliverAnswer, reportDelivery } from './deliverAnswer';

export const decideRequest = (dependencies: Dependencies): Callable<'decideRequest'> =>
  callable({
    name: 'decideRequest',
    access: 'support',
    schema: decideRequestSchema,
    handle: async ({ id, verdict, note, link }, { user }) => {
      const outcome = await decideSubmission(dependencies.settings.team, {
        collection: 'registrationRequests',
        id,
        agent: user,
        verdict,
        answer: { note, link },
        alongside: async (_, request) => {
          if (needsLink(request.get('kind'), verdict) !== Boolean(link)) {
            return { reason: 'invalidInput', fields: { link: link ? 'invalid' : 'required' } };
          }
          const channel = channelFor(request.get('email'), Boolean(link));
          return { changes: { delivery: channel && claimDelivery(channel, 1) } };
        },
      });
      return outcome === 'decided' ? deliverAnswer(dependencies, id) : reportDelivery(id);
    },
  });
