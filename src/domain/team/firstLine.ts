/** The way of a person: their request waits, support has registered them, their account is linked. */
export const FIRST_LINE_STAGES = ['pending', 'registered', 'joined'] as const;

export type FirstLineStage = (typeof FIRST_LINE_STAGES)[number];
export type FirstLineStatus = FirstLineStage | 'rejected';
export type FirstLineCounts = Record<FirstLineStage, number>;

/** Those in which the sponsor is confirmed, or waits to be. */
export const SPONSORED_STATUSES: FirstLineStatus[] = ['registered', 'joined'];

/** `firstLine/{id}`: a person as their sponsor sees them, with no contacts. One who came by a request has its id. */
export interface FirstLinePerson {
  id: string;
  sponsorUid: string;
  name: string;
  /** The starts of the name's words, for search. */
  nameKeys: string[];
  status: FirstLineStatus;
  /** Set exactly when the status is `joined`. */
  uid: string | null;
  /** The sponsor's own form, a request through an invitation, or a partner's accepting one. */
  via: 'sponsorForm' | 'invitedRequest' | 'invitedPartner';
  /** The invitation's label at the time, or else its code. */
  invitationName: string | null;
  /** When the status last changed. */
  updatedAt: number;
}

/** `sponsorships/{id}`: the same tie, under the same id, as the account with that phone sees it. */
export interface Sponsorship {
  id: string;
  phone: string;
  sponsorUid: string;
  sponsorName: string;
  sponsorPartnerId: string | null;
  status: FirstLineStatus;
}
