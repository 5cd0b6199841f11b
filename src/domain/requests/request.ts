import type { Locale } from '../locale';

export const OWN_REQUEST_KINDS = ['register', 'selfLink'] as const;
export const REQUEST_KINDS = [...OWN_REQUEST_KINDS, 'firstLine'] as const;
export const REQUEST_STATUSES = ['pending', 'processed', 'rejected', 'withdrawn'] as const;

export type OwnRequestKind = (typeof OWN_REQUEST_KINDS)[number];
export type RequestKind = (typeof REQUEST_KINDS)[number];
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export interface Applicant {
  applicantName: string;
  phone: string;
  email: string | null;
  country: string;
  city: string;
  sponsorPartnerId: string | null;
}

/** `registrationRequests/{key}` */
export interface RegistrationRequest extends Applicant {
  id: string;
  kind: RequestKind;
  status: RequestStatus;
  /** Null for a request from the invitation page, which has no session. */
  submittedBy: string | null;
  deviceId: string;
  /** The partner whose first line this leads to. The server sets it, never the typed sponsor ID. */
  sponsorUid: string | null;
  invitationId: string | null;
  locale: Locale;
  consentAt: number;
  consentVersion: number;
  /** The submitting partner attests that the applicant agreed. */
  consentAttested: boolean;
  /** The starts of the name's words, for support's search. */
  nameKeys: string[];
  note: string | null;
  /** The answer to a self-registration request. */
  link: string | null;
  createdAt: number;
  /** Set once the personal fields have been emptied. */
  erasedAt: number | null;
  /** When the TTL policy deletes the document. Null while it is pending. */
  expireAt: number | null;
}
