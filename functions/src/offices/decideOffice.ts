import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { CentreDetails } from '@/domain/map/centre';
import { placeKey } from '@/domain/map/placeKey';
import { decideOfficeSchema } from '@/domain/offices/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { db } from '../common/firebase';
import { decideSubmission } from '../submissions/decide';
import { centreDocument, type CentreSource, sourceAt } from './centres';

async function hasSupportEdits(transaction: Transaction, office: DocumentReference): Promise<boolean> {
  const actions = await transaction.get(db().collection('supportActions').where('target', '==', office.path));
  return actions.docs.some((record) => record.get('action') === 'edited');
}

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
          const details = office.data() as CentreDetails;
          const source: CentreSource = {
            fileId: null,
            placeKey: placeKey(details),
            changedBySupport: await hasSupportEdits(transaction, office.ref),
          };
          transaction.create(centre, centreDocument(details));
          transaction.create(sourceAt(centre.id), source);
          return { changes: { centreId: centre.id } };
        },
      });
      return null;
    },
  });
