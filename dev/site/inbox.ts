import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import escapeHtml from 'escape-html';
import { type InferType, object, string } from 'yup';

import { describeSampleAccounts } from '../seed/accounts';
import { page } from './page';

const MOST_KEPT = 500;
const CHANNELS = { sms: 'SMS', mail: 'Mail' };

const messageSchema = object({
  channel: string()
    .required()
    .oneOf(['sms', 'mail'] as const),
  to: string().required(),
  text: string().required(),
});

export type InboxMessage = InferType<typeof messageSchema>;

/** Newest first. */
let messages: InboxMessage[] = [];

const RELOAD_ON_CHANGE = `<script>let seen;setInterval(async()=>{
const now=await(await fetch('/inbox.json')).text();if((seen??=now)!==now)location.reload()},1000)</script>`;

const card = (caption: string, text: string): string =>
  `<div class="card"><small>${escapeHtml(caption)}</small><p style="white-space:pre-wrap">${escapeHtml(text)}</p></div>`;

function inboxPage(): string {
  const cards = messages.map(({ channel, to, text }) => card(`${CHANNELS[channel]} to ${to}`, text));
  const empty = card('Nothing yet', 'Every SMS and mail that the functions send lands here.');
  return page({
    lang: 'en',
    site: 'Zveno',
    title: 'Inbox',
    script: RELOAD_ON_CHANGE,
    body: (cards.join('') || empty) + card('Who to sign in as', describeSampleAccounts()),
  });
}

export async function serveInbox(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (request.method === 'POST') {
    const message = messageSchema.validateSync(await json(request), { stripUnknown: true });
    messages = [message, ...messages].slice(0, MOST_KEPT);
    response.writeHead(204).end();
  } else if (request.url?.startsWith('/inbox.json')) {
    response
      .writeHead(200, { 'content-type': 'application/json; charset=utf-8' })
      .end(JSON.stringify(messages));
  } else {
    response.end(inboxPage());
  }
}
