import { randomUUID } from 'node:crypto';

import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { invitationCodeSchema, type TeamRefusal } from '@/domain/team/contracts';

import { type Callable, callable } from '../common/callable';
import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { inTurn } from './inTurn';
import { findInvitation, reserveUse } from './invitations';
import { shownName } from './sponsor';
import { addTie, linkAccount, readSponsorships, type Tie } from './ties';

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
        const spend = await reserveUse(transaction, invitation.code, now);
        if (!spend) return 'invitationExpired';

        spend();
        const offered = sponsorships.find(({ sponsorUid }) => sponsorUid === sponsor.uid);
        if (offered) linkAccount(transaction, offered.id, user);
        else addTie(transaction, tie, now);
        return null;
      };
      const refused = await inTurn(invitation.code, () => db().runTransaction(join));
      if (refused) throw refusal(refused);
      return null;
    },
  });
