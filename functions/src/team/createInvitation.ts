import { randomInt } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { InputOf } from '@/domain/callables';
import { createInvitationSchema } from '@/domain/team/contracts';
import { type Invitation, INVITATION_LIMITS, invitationState } from '@/domain/team/invitation';
import { CODE_ALPHABET, CODE_LENGTH, invitationPath } from '@/domain/team/invitationCode';
import { calendarDay, DAY } from '@/domain/time';

import { type Callable, callable } from '../common/callable';
import { reserve } from '../common/counters';
import type { Dependencies } from '../common/dependencies';
import { db, entityOf } from '../common/firebase';
import { refusal } from '../common/refusal';

/** How long an expired invitation stays in its owner's list before the TTL policy deletes it. */
const KEPT_AFTER_EXPIRY = 90 * DAY;

export const randomCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export function invitationDocument(
  pagesUrl: string,
  { days, ...fields }: InputOf<'createInvitation'> & Pick<Invitation, 'ownerId' | 'code'>,
  now: number,
): { url: string } & Record<string, unknown> {
  const expiresAt = now + days * DAY;
  return {
    ...fields,
    url: pagesUrl + invitationPath(fields.code),
    uses: 0,
    revoked: false,
    createdAt: Timestamp.fromMillis(now),
    expiresAt: Timestamp.fromMillis(expiresAt),
    expireAt: Timestamp.fromMillis(expiresAt + KEPT_AFTER_EXPIRY),
  };
}

export const createInvitation = ({ settings }: Dependencies): Callable<'createInvitation'> =>
  callable({
    name: 'createInvitation',
    access: 'partner',
    schema: createInvitationSchema,
    handle: async (input, { uid, user }) => {
      if (!user.partnerId) throw refusal('partnerIdMissing');
      const invitations = db().collection('invitations');
      const made = await db().runTransaction(async (transaction) => {
        const now = Date.now();
        const day = calendarDay(now, settings.team.timeZone);
        const spend = await reserve(transaction, [
          { key: ['invitations', uid, day], limit: INVITATION_LIMITS.aDay },
        ]);
        const tries = await transaction.get(
          invitations.where('ownerId', '==', uid).where('key', '==', input.key),
        );
        // One whose reply was lost may have been revoked from the list since, and must not be shared.
        const earlier = tries.docs
          .map((found) => entityOf<Invitation>(found))
          .find((invitation) => invitationState(invitation, now) === 'active');
        if (earlier) return earlier;
        if (!spend) return null;

        const code = randomCode();
        const invitation = invitationDocument(settings.pagesUrl, { ...input, ownerId: uid, code }, now);
        spend();
        transaction.create(invitations.doc(code), invitation);
        return { code, url: invitation.url };
      });
      if (!made) throw refusal('dailyLimit');
      return { code: made.code, url: made.url };
    },
  });
