import { SITE_URL } from '../../dev/settings';
import type { InboxMessage } from '../../dev/site/inbox';

/** What the functions have sent to a phone or an email address, newest first. */
export async function inboxOf(address: string) {
  const messages: InboxMessage[] = await (await fetch(`${SITE_URL}/inbox.json`)).json();
  return messages.filter(({ to }) => to === address);
}

export const codeIn = ({ text }: { text: string }) => /\d{6}/.exec(text)?.[0] ?? '';

/** A well-formed code that is not the given one. */
export const otherCode = (code: string, offset = 1) =>
  String((Number(code) + offset) % 1_000_000).padStart(6, '0');
