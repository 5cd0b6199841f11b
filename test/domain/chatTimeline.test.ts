import { reportTexts } from '@/domain/businessChats/report';
import { previewOf } from '@/domain/chat/chat';
import { textParts } from '@/domain/chat/textParts';
import { timeline } from '@/domain/chat/timeline';
import { DAY } from '@/domain/time';

const NOON = new Date(2027, 0, 7, 12).getTime();
const message = (id: string, senderId: string, after: number) => ({
  id,
  senderId,
  fromSupport: senderId.startsWith('agent'),
  text: id,
  sentAt: NOON + after,
});
const outgoing = (clientId: string, state = 'queued') => ({
  clientId,
  address: 'support',
  text: clientId,
  queuedAt: NOON,
  state,
  refusal: null,
});
const linesOf = (sources: object) =>
  timeline({
    reader: { uid: 'me', forSupport: false },
    stored: [],
    delivered: [],
    unsent: [],
    seenUntil: 0,
    unread: null,
    ...sources,
  });

test('each message shows once, with how far it has come', () => {
  const lines = linesOf({
    stored: [message('c', 'me', 3), message('b', 'agent', 2), message('a', 'me', 1)],
    delivered: [outgoing('c'), outgoing('d')],
    unsent: [outgoing('a', 'failed'), outgoing('e', 'failed'), outgoing('f')],
    seenUntil: NOON + 1,
  });
  expect(lines.map(({ id, mark }) => `${id} ${mark}`)).toEqual([
    'a read',
    'b null',
    'c sent',
    'd sent',
    'e failed',
    'f sending',
  ]);
});

test('an agent has a colleague’s reply on their own side', () => {
  const stored = [message('b', 'agentTwo', 2), message('a', 'guest', 1)];
  expect(linesOf({ stored, reader: { uid: 'agentOne', forSupport: true } }).map(({ mark }) => mark)).toEqual([
    null,
    'sent',
  ]);
});

test('days, runs and the unread messages each start at one line', () => {
  const stored = [
    message('d', 'ann', DAY + 1),
    message('c', 'ann', DAY),
    message('b', 'ann', 2),
    message('a', 'ann', 1),
  ];
  const lines = linesOf({ stored, unread: { after: NOON + DAY, until: NOON + DAY + 1 } });
  const starting = (what: string) => lines.filter((line) => line[what]).map(({ id }) => id);
  expect(['startsDay', 'startsRun', 'startsUnread'].map(starting)).toEqual([
    ['a', 'c'],
    ['a', 'c', 'd'],
    ['d'],
  ]);
});

test('a day starts exactly at midnight', () => {
  const stored = [message('c', 'ann', DAY / 2), message('b', 'ann', DAY / 2 - 0.5), message('a', 'ann', 0)];
  expect(linesOf({ stored }).map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
});

test('a failed message from an earlier day gets its own day divider', () => {
  const lines = linesOf({ stored: [message('b', 'me', DAY)], unsent: [outgoing('a', 'failed')] });
  expect(lines.map(({ startsDay }) => startsDay)).toEqual([true, true]);
});

test.each([
  ['Смотрите https://company.example/a?b=1.', ['https://company.example/a?b=1']],
  ['(сайт пример.рф), почта help@example.com', ['https://пример.рф', 'mailto:help@example.com']],
  ['«https://example.com/акция»', ['https://example.com/акция']],
  ['file:///etc/hosts javascript:alert(1) т.е. в 19.00', []],
])('%s has the links %j', (text, urls) => {
  const parts = textParts(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test('a preview is one line and splits no emoji', () => {
  expect(previewOf(`a\n\n${'🙂'.repeat(200)}`)).toBe(`a ${'🙂'.repeat(138)}…`);
});

test('a report quotes the longest message whole', () => {
  expect(reportTexts('Report', 'Spam')).toEqual(['Report\n\nSpam']);
  expect(reportTexts('Report', 'я'.repeat(2000))).toEqual(['Report', 'я'.repeat(2000)]);
});
