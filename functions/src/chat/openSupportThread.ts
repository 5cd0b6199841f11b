import { supportThreadId } from '@/domain/chat/chat';
import { openThreadSchema } from '@/domain/chat/contracts';
import { CONSENT_VERSION } from '@/domain/consent/consent';

import { type Callable, callable } from '../common/callable';
import { allowAttempt } from '../common/counters';
import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { chatAt } from './documents';
import { newThread } from './newThread';

/** Generous, since a seminar shares one address. */
const HOURLY_THREADS_PER_ADDRESS = 200;

export const openSupportThread = (): Callable<'openSupportThread'> =>
  callable({
    name: 'openSupportThread',
    access: 'session',
    schema: openThreadSchema,
    handle: async (_input, { uid, user, address }) => {
      if (!(await allowAttempt('openSupportThread', address, HOURLY_THREADS_PER_ADDRESS))) {
        throw refusal('tooManyAttempts');
      }
      const consented = await db().runTransaction(async (transaction) => {
        const consent = await transaction.get(db().doc(`consentStates/${uid}`));
        if (consent.get('purposes.supportChat') !== CONSENT_VERSION) return false;
        const thread = await transaction.get(chatAt(supportThreadId(uid)));
        if (!thread.exists)
          transaction.create(thread.ref, newThread(uid, user?.fullName, consent.get('updatedAt')));
        return true;
      });
      if (!consented) throw refusal('chatConsentMissing');
      return null;
    },
  });
