import { type InferType, lazy, number, object } from 'yup';

import { choiceField, httpsUrlField, idField, optional, phoneField } from '../fields';
import type { User } from '../user';
import { noteField } from './decision';
import type { Delivery } from './delivery';

const REQUEST_VERDICTS = ['processed', 'rejected'] as const;
export type RequestVerdict = (typeof REQUEST_VERDICTS)[number];

export const requestIdSchema = object({ id: idField() });

export const decideRequestSchema = requestIdSchema.shape({
  verdict: choiceField(REQUEST_VERDICTS),
  note: lazy((_, { parent }) => noteField(parent?.verdict)),
  link: optional(httpsUrlField()),
});

export const resendAnswerSchema = requestIdSchema.shape({
  /** The attempt that the agent saw. If there has been another since, nothing more is sent. */
  afterAttempt: number().strict().required().integer().min(1),
});

export const eraseByPhoneSchema = object({ phone: phoneField() });

export type Person = Pick<User, 'fullName' | 'phone' | 'partnerId'>;

/** What support may know of a request and its applicant may not, so the document does not hold it. */
export interface RequestPeople {
  /** Null for a guest and for the invitation page. */
  submitter: Person | null;
  sponsor: Person | null;
  decision: { agent: Person | null; at: number } | null;
}

/** What `eraseByPhone` would delete, so that an agent can detect a mistyped number. */
export interface ErasurePreview {
  accountName: string | null;
  /** The distinct names on the phone's requests. */
  applicantNames: string[];
  /** The guest sessions whose requests all have this phone. */
  guestCount: number;
}

export interface DeliveryReport {
  delivery: Delivery['state'] | null;
}

export interface ConsoleCallables {
  decideRequest: { input: InferType<typeof decideRequestSchema>; output: DeliveryReport };
  resendAnswer: { input: InferType<typeof resendAnswerSchema>; output: DeliveryReport };
  markAnswerTold: { input: InferType<typeof requestIdSchema>; output: null };
  describeRequest: { input: InferType<typeof requestIdSchema>; output: RequestPeople };
  getAccountPhone: { input: { uid: string }; output: { phone: string | null } };
  previewErasure: { input: InferType<typeof eraseByPhoneSchema>; output: ErasurePreview };
  eraseByPhone: { input: InferType<typeof eraseByPhoneSchema>; output: null };
}

export type ConsoleRefusal =
  | 'alreadyProcessed'
  | 'alreadyApproved'
  | 'alreadyRejected'
  | 'alreadyWithdrawn'
  | 'nothingToSend'
  | 'agentsPhone';
