import { type Query, Timestamp } from 'firebase-admin/firestore';

import { withdrawConsentSchema } from '@/domain/accounts/contracts';
import { CONSENT_VERSION, getConsentSubjects } from '@/domain/consent/consent';
import type { Locale } from '@/domain/locale';

import { moveGuests } from '../accounts/moveGuests';
import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { db } from '../common/firebase';
import { consentsOf, stateOf } from '../consent/personalData';
import { keepers } from './keepers';

/** Adds nothing when there was nothing to withdraw, as on a repeat. */
function recordWithdrawal(uid: string, history: Query, locale: Locale, stood: boolean): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const [latest] = (await transaction.get(history.orderBy('at', 'desc').limit(1))).docs;
    if (!stood && latest?.get('action') !== 'grant') return;
    transaction.create(db().collection('consents').doc(), {
      subject: uid,
      action: 'withdraw',
      purpose: null,
      version: latest?.get('version') ?? CONSENT_VERSION,
      locale,
      attestedBy: null,
      recordId: null,
      at: Timestamp.now(),
      agreedOnDeviceAt: null,
    });
  });
}

export const withdrawConsent = ({ settings: { team } }: Dependencies): Callable<'withdrawConsent'> =>
  callable({
    name: 'withdrawConsent',
    access: 'session',
    schema: withdrawConsentSchema,
    handle: async ({ locale }, { uid, user }) => {
      await moveGuests(team, uid);
      const stood = Object.keys((await stateOf(uid).get()).get('purposes') ?? {}).length > 0;
      for (const keeper of keepers(team)) await keeper.withdrawConsent?.(uid);
      const history = consentsOf(...getConsentSubjects(uid, user?.phone));
      // Last, so that after a crash the history still offers Withdraw.
      await recordWithdrawal(uid, history, locale, stood);
      return null;
    },
  });
