import { detailsOf } from '@/domain/map/centre';
import { editSchema } from '@/domain/offices/contracts';
import type { RefusalReason } from '@/domain/refusals';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { newActionRecord, stampAction } from '../console/supportActions';

/** Corrects a suggested office, which stays pending. */
export const editOffice = ({ settings }: Dependencies): Callable<'editOffice'> =>
  callable({
    name: 'editOffice',
    access: 'support',
    schema: editSchema,
    handle: async (input, { uid }) => {
      const reason = await db().runTransaction<RefusalReason | null>(async (transaction) => {
        const office = await transaction.get(db().doc(`officeSubmissions/${input.id}`));
        if (office.get('status') !== 'pending') return office.exists ? 'officeClosed' : 'notFound';
        transaction.update(office.ref, { ...detailsOf({ ...input, ...input.pin }) });
        transaction.create(
          newActionRecord(),
          stampAction(settings.team, { agentUid: uid, action: 'edited', target: office.ref.path }),
        );
        return null;
      });
      if (reason) throw refusal(reason);
      return null;
    },
  });
