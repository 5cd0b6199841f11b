import { createTransport } from 'nodemailer';

import { SECOND } from '@/domain/time';

import type { MailSender } from './senders';

const PATIENCE = 10 * SECOND;

/** Sends through the operator's SMTP server. */
export function smtpMail(address: () => string, from: string, patience: number = PATIENCE): MailSender {
  return async ({ to, subject, text }) => {
    const given = address().trim();
    if (!/^smtps?:/i.test(given) || !URL.canParse(given)) {
      throw new Error('The secret SMTP_URL is not an smtp(s) address');
    }
    // Given an address, nodemailer reads its options from there.
    const url = new URL(given);
    for (const wait of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
      url.searchParams.set(wait, String(patience));
    }
    // As an object, the recipient is one mailbox and never a list.
    await createTransport(url.href).sendMail({ from, to: { name: '', address: to }, subject, text });
  };
}
