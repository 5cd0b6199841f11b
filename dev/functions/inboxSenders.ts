import type { MailSender, SmsSender } from '../../functions/src/delivery/senders';
import { PORTS } from '../settings';
import type { InboxMessage } from '../site/inbox';

async function putInInbox(message: InboxMessage): Promise<void> {
  const reply = await fetch(`http://127.0.0.1:${PORTS.site}/inbox`, {
    method: 'POST',
    body: JSON.stringify(message),
  });
  if (!reply.ok) throw new Error(`The inbox refused a message: ${await reply.text()}`);
}

export const smsToInbox: SmsSender = ({ to, text }) => putInInbox({ channel: 'sms', to, text });

export const mailToInbox: MailSender = ({ to, subject, text }) =>
  putInInbox({ channel: 'mail', to, text: `${subject}\n\n${text}` });
