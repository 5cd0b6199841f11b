import type { CentreDetails } from '@/domain/map/centre';
import { decideOfficeSchema } from '@/domain/offices/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { db } from '../common/firebase';
import { decideSubmission } from '../submissions/decide';
import { centreDocument } from './centres';

export const decideOffice = ({ settings }: Dependencies): Callable<'decideOffice'> =>
  callable({
    name: 'decideOffice',
    access: 'support',
    schema: decideOfficeSchema,
    handle: async ({ id, verdict, note }, { user }) => {
      await decideSubmission(settings.team, {
        collection: 'officeSubmissions',
        id,
        agent: user,
        verdict,
        answer: { note },
        alongside: async (transaction, office) => {
          if (verdict === 'rejected') return { changes: {} };
          // Not the submission's id: its sender chose that, and could have chosen another centre's.
          const centre = db().collection('centres').doc();
          transaction.create(centre, centreDocument(office.data() as CentreDetails));
          return { changes: { centreId: centre.id } };
        },
      });
      return null;
    },
  });
