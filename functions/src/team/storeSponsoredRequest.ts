import type { Team } from '@/domain/settings';
import type { Receipt } from '@/domain/submissions';
import type { SponsoredRequest } from '@/domain/team/contracts';

import type { Callers } from '../common/caller';
import { db } from '../common/firebase';
import { storeRequest } from '../requests/storeRequest';
import type { Condition } from '../submissions/storeSubmission';
import { inTurn } from './inTurn';
import { type FoundInvitation, reserveUse } from './invitations';
import type { Sponsor } from './sponsor';
import { addTie, type Tie } from './ties';

const spendsUse =
  (code: string): Condition =>
  async (transaction, now) =>
    (await reserveUse(transaction, code, now)) ?? 'invitationExpired';

const entersFirstLine =
  (tie: Tie): Condition =>
  async (transaction, now) => {
    // The id is the client's key, and a tie can outlive the request that made it.
    const taken = (await transaction.get(db().doc(`firstLine/${tie.id}`))).exists;
    return taken ? 'idempotencyKeyConflict' : () => addTie(transaction, tie, now);
  };

/** Stores a request, its pending row in the sponsor's first line and an invitation's use in one transaction. */
export function storeSponsoredRequest(
  team: Team,
  input: SponsoredRequest,
  caller: Callers['anyone'],
  source: FoundInvitation | { sponsor: Sponsor },
): Promise<Receipt> {
  const { sponsor } = source;
  const invitation = 'code' in source ? source : null;
  const listed = entersFirstLine({
    id: input.key,
    sponsor,
    name: input.applicantName,
    phone: input.phone,
    status: 'pending',
    uid: null,
    via: invitation ? 'invitedRequest' : 'sponsorForm',
    invitationName: invitation?.name ?? null,
  });
  const store = (): Promise<Receipt> =>
    storeRequest(team, {
      kind: invitation ? 'register' : 'firstLine',
      input,
      caller,
      sponsor: { ...sponsor, invitationId: invitation?.code ?? null },
      conditions: invitation ? [spendsUse(invitation.code), listed] : [listed],
    });
  return invitation ? inTurn(invitation.code, store) : store();
}
