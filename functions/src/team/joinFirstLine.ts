import { randomUUID } from 'node:crypto';

import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { invitationCodeSchema, type TeamRefusal } from '@/domain/team/contracts';

import { type Callable, callable } from '../common/callable';
import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { inTurn } from './inTurn';
import { findInvitation, reserveUse } from './invitations';
import { shownName } from './sponsor';
import { addTie, isUplineOf, linkAccount, readSponsorships, type Tie, tiesOf } from './ties';

export const joinFirstLine = (): Callable<'joinFirstLine'> =>
  callable({
    name: 'joinFirstLine',
    access: 'partner',
    schema: invitationCodeSchema,
    handle: async ({ code }, { uid, user }) => {
      const invitation = await findInvitation(code);
      if (!invitation) throw refusal('invitationExpired');
      const { sponsor } = invitation;
      if (sponsor.uid === uid) throw refusal('ownSponsor');
      const tie: Tie = {
        id: randomUUID(),
        sponsor,
        name: shownName(user),
        phone: user.phone,
        status: 'joined',
        uid,
        via: 'invitedPartner',
        invitationName: invitation.name,
      };

      const join = async (transaction: Transaction): Promise<TeamRefusal | null> => {
        const now = Timestamp.now();
        const sponsorships = await readSponsorships(user.phone, transaction);
        const current = sponsorships.find(({ status }) => status === 'joined');
        if (current) return current.sponsorUid === sponsor.uid ? null : 'alreadySponsored';
        if (await isUplineOf(transaction, uid, sponsor.uid)) return 'sponsorCycle';
        const { docs } = await transaction.get(tiesOf(user.phone).where('sponsorUid', '==', sponsor.uid));
        const existingTie = docs.find((doc) => doc.get('status') !== 'rejected');
        const countUse = await reserveUse(transaction, invitation.code, now);
        if (!countUse) return 'invitationExpired';
        // A person who is already listed through a request is linked, and not counted again.
        if (existingTie) {
          linkAccount(transaction, existingTie.id, user);
        } else {
          countUse();
          addTie(transaction, tie, now);
        }
        return null;
      };
      const refused = await inTurn(invitation.code, () => db().runTransaction(join));
      if (refused) throw refusal(refused);
      return null;
    },
  });
