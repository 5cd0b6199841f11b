import type { CallableRequest, Request } from 'firebase-functions/https';

import type { User } from '@/domain/user';

import { db, entityOf } from './firebase';
import { refusal } from './refusal';

/** Who may call, and what the handler then knows of them. `partner` admits support too. */
export interface Callers {
  anyone: { uid: string | null; user: User | null; address: string | null };
  session: { uid: string; user: User | null; address: string | null };
  partner: { uid: string; user: User; address: string | null };
  support: Callers['partner'];
}

export type Access = keyof Callers;

/** The caller writes the first X-Forwarded-For entries and Google's front end the last. */
export function addressOf(request: Request): string | null {
  return (
    String(request.headers['x-forwarded-for'] ?? '')
      .split(',')
      .at(-1)
      ?.trim() || null
  );
}

export async function admit<Level extends Access>(
  access: Level,
  request: CallableRequest<unknown>,
): Promise<Callers[Level]> {
  const uid = request.auth?.uid ?? null;
  const claimedRole: unknown = request.auth?.token.role;
  // A token outlives a demotion or a deletion by up to an hour, so the stored user decides too.
  const user = uid && claimedRole ? entityOf<User>(await db().doc(`users/${uid}`).get()) : null;

  if (access !== 'anyone' && (!uid || (claimedRole && !user))) throw refusal('noSession');
  if (access === 'partner' && !user) throw refusal('signInRequired');
  if (access === 'support' && (claimedRole !== 'support' || user?.role !== 'support')) {
    throw refusal('forbidden');
  }
  return { uid, user, address: addressOf(request.rawRequest) } as Callers[Level];
}
