import { readCode } from '@/domain/accounts/signInCode';
import { formatPhone } from '@/domain/phone';

import { type Part, PARTS, sampleAccounts } from '../sampleAccounts';
import { SITE_URL } from '../settings';
import type { InboxMessage } from '../site/inbox';
import { element, fillButton, showAboveField } from './previewStrip';

const PHONE_FIELD = '#signInPhone';
const CODE_FIELD = 'input[autocomplete=one-time-code]';

function offerSampleAccounts(): void {
  const buttons = Object.entries(sampleAccounts).map(([part, { phone, fullName }]) =>
    fillButton(PHONE_FIELD, formatPhone(phone), fullName, element('small', PARTS[part as Part])),
  );
  const list = element('div', ...buttons);
  const strip = element('details', element('summary', 'Preview: pick a sample account'), list);
  list.addEventListener('click', () => strip.removeAttribute('open'));
  showAboveField(PHONE_FIELD, 'samples', strip);
}

async function showLatest(banner: HTMLElement, phone: string): Promise<void> {
  const inbox: InboxMessage[] = await (await fetch(`${SITE_URL}/inbox.json`)).json();
  const text = inbox.find(({ to }) => to === phone)?.text;
  if (!text) return banner.replaceChildren();
  const message = element('p', element('small', `SMS to ${formatPhone(phone)} (stand-in)`), text);
  banner.replaceChildren(element('div', message, fillButton(CODE_FIELD, readCode(text, ''), 'Fill in')));
}

/** Has the preview act as the phone that it last asked a code for, so two tabs can be two people. */
export function showIncomingSms(): void {
  const banner = Object.assign(element('aside'), { ariaLabel: 'Latest SMS' });
  showAboveField(CODE_FIELD, 'sms', banner);
  offerSampleAccounts();

  const send = window.fetch.bind(window);
  window.fetch = async (address, request) => {
    const reply = await send(address, request);
    if (reply.ok && String(address).endsWith('/sendSignInCode')) {
      showLatest(banner, JSON.parse(String(request?.body)).data.phone).catch(() => banner.replaceChildren());
    }
    return reply;
  };
}
