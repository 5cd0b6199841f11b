import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { verifySignInCodeSchema } from '@/domain/accounts/contracts';

import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { auth, db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { copyConsentState } from '../consent/personalData';
import { recordConsent } from '../consent/recordConsent';
import type { SentCode } from './codeRecord';
import { ensureAccount } from './ensureAccount';
import { redeemCode } from './redeemCode';

/** The box was ticked before the code was sent, but only the code shows whose consent it is. */
function recordSignInConsent(uid: string, { id, consentVersion: version, locale }: SentCode): Promise<void> {
  return db().runTransaction(async (transaction) => {
    if ((await transaction.get(db().doc(`consents/${id}`))).exists) return;
    recordConsent(
      transaction,
      { subject: { uid }, purpose: 'signIn', version, locale, at: Timestamp.now() },
      id,
    );
  });
}

/** Nothing is moved until the device holds the account, so a guest whose reply is lost keeps everything. */
async function pairIfGuest(callerUid: string, accountUid: string): Promise<void> {
  if ((await db().doc(`users/${callerUid}`).get()).exists) return;
  await db()
    .doc(`users/${accountUid}`)
    .update({ movingGuestIds: FieldValue.arrayUnion(callerUid) });
  // A queued message may be sent before the move ends, and the rules ask for its consent.
  await copyConsentState(callerUid, accountUid);
}

export const verifySignInCode = ({ settings }: Dependencies): Callable<'verifySignInCode'> =>
  callable({
    name: 'verifySignInCode',
    access: 'anyone',
    schema: verifySignInCodeSchema,
    handle: async (input, caller) => {
      const verdict = await redeemCode(settings.team, input);
      if ('reason' in verdict) throw refusal(verdict.reason, verdict);
      const user = await ensureAccount(input.phone, verdict.locale);
      await recordSignInConsent(user.id, verdict);
      if (caller.uid) await pairIfGuest(caller.uid, user.id);
      // No claims here: a role in the custom token would survive every refresh, and so a demotion.
      return { token: await auth().createCustomToken(user.id), user };
    },
  });
