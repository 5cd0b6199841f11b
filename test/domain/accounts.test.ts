import { type HistoryEntry, joinHistory, standingOf } from '@/domain/accounts/consentHistory';
import { readCode } from '@/domain/accounts/signInCode';

test.each([
  ['12', '1', '12'],
  ['1', '12', '1'],
  ['012345', '01234', '012345'],
  [' 123 456\n', '', '123456'],
  ['123-456', '', '123456'],
  ['１２３４５６', '', '123456'],
  ['14:20 +79001234567: 654321 — код для входа', '', '654321'],
  ['65654321', '65', '654321'],
  ['1234567', '123456', '123456'],
  ['код', '', ''],
])('%j after %j reads as %j', (typed, before, code) => {
  expect(readCode(typed, before)).toBe(code);
});

const grant: HistoryEntry = {
  id: 'a',
  action: 'grant',
  purpose: 'supportCall',
  version: 1,
  locale: 'ru',
  at: 1,
};
const withdrawal: HistoryEntry = { ...grant, id: 'w', action: 'withdraw', purpose: null };

test('the history lists what only the device knows first, and nothing twice', () => {
  const logged = (key: string) =>
    ({ key, purpose: 'supportCall', consentVersion: 1, locale: 'ru', agreedAt: 5 }) as const;
  const history = joinHistory(['a', 'b', 'c'].map(logged), [grant]);
  expect(history.map(({ id, unsent }) => [id, unsent])).toEqual([
    ['c', true],
    ['b', true],
    ['a', undefined],
  ]);
});

test.each([
  ['unknown', undefined, {}],
  ['none', [], {}],
  ['given', [grant, withdrawal], {}],
  ['withdrawn', [withdrawal, grant], {}],
  ['given', [withdrawal, grant], { supportCall: 1 }],
])('consent stands as %s (%#)', (standing, history, purposes) => {
  expect(standingOf(history, { purposes, updatedAt: 1 })).toBe(standing);
});
