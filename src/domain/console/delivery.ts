import type { RegistrationRequest, RequestKind } from '../requests/request';
import type { Verdict } from './decision';

/** How support's answer travels to the applicant. A crash in mid-send leaves it `sending`. */
export interface Delivery {
  channel: 'mail' | 'sms';
  /** `told`: it never arrived, and an agent passed the answer on by phone. */
  state: 'sending' | 'sent' | 'failed' | 'told';
  attempt: number;
  at: number;
}

export const UNDELIVERED: Delivery['state'][] = ['sending', 'failed'];

/** A request gets its `delivery` with the decision. It is null when there is nothing to send. */
export interface QueuedRequest extends RegistrationRequest {
  delivery?: Delivery | null;
}

export const needsLink = (kind: RequestKind, verdict: Verdict): boolean =>
  kind === 'selfLink' && verdict === 'processed';

/** Only a link is worth an SMS. */
export function channelFor(email: string | null, withLink: boolean): Delivery['channel'] | null {
  if (email) return 'mail';
  return withLink ? 'sms' : null;
}
