import { randomUUID } from 'node:crypto';

import { LOCAL_ENVIRONMENT, sampleSettings } from '../../../dev/settings';
import type { Dependencies } from '../../../functions/src/common/dependencies';
import { db, entityOf } from '../../../functions/src/common/firebase';
import { createFunctions } from '../../../functions/src/createFunctions';
import type { Mail, Sms } from '../../../functions/src/delivery/senders';
import { createGeocoder } from '../../../functions/src/geocoding/geocoder';

/** An account, a guest (no role) or, with no uid, someone with no session. */
export interface Visitor {
  uid?: string;
  role?: string;
  address?: string;
}

export const makeGuest = () => ({ uid: randomUUID() });

/** The functions, run in this process against the emulators, so that dozens can race. */
export function makeServer(overrides: Partial<Dependencies> = {}) {
  const sent = { sms: [] as Sms[], mail: [] as Mail[] };
  const functions = createFunctions({
    settings: sampleSettings,
    sms: async (sms) => void sent.sms.push(sms),
    mail: async (mail) => void sent.mail.push(mail),
    geocoder: createGeocoder(sampleSettings),
    ...overrides,
  });
  const call = async (name: string, { uid, role, address }: Visitor, data: unknown) =>
    (functions[name] as { run }).run({
      data,
      auth: uid && {
        uid,
        token: { uid, role, firebase: { sign_in_provider: role ? 'custom' : 'anonymous' } },
      },
      rawRequest: { headers: { 'x-forwarded-for': address } },
    });
  return { functions, sent, call };
}

/** A call's refusal reason, or "accepted". An error with no reason fails the test. */
export const verdictOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'accepted',
    (error) => error.details?.reason ?? Promise.reject(error),
  );

/** How many of the calls ended each way. */
export async function tally(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const verdict of await Promise.all(calls.map(verdictOf))) counts[verdict] = (counts[verdict] ?? 0) + 1;
  return counts;
}

export async function allIn(path: string) {
  return (await db().collection(path).get()).docs.map((snapshot) =>
    entityOf<Record<string, unknown>>(snapshot),
  );
}

export async function emptyDatabase() {
  const project = `projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;
  await fetch(`http://${LOCAL_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}`, {
    method: 'DELETE',
  });
}
