export interface Sms {
  /** E.164 */
  to: string;
  text: string;
}

export interface Mail {
  to: string;
  subject: string;
  /** Plain text: what a person typed can never become markup. */
  text: string;
}

/** Each rejects when the message was not accepted for delivery. */
export type SmsSender = (sms: Sms) => Promise<void>;
export type MailSender = (mail: Mail) => Promise<void>;

/** The gateway did not respond in time. The message may still be delivered. */
export class DeliveryTimeoutError extends Error {}
