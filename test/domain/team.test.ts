import fc from 'fast-check';

import { invitationState } from '@/domain/team/invitation';
import { CODE_ALPHABET, codeInLink, readCode } from '@/domain/team/invitationCode';
import { textsIn } from '@/i18n/texts';

const CODE = 'K7MQ4XRT9W';
const url = `https://join.example/invite/${CODE}`;

describe('readCode', () => {
  test.each([
    'k7mq4xrt9w',
    ' K7MQ4 XRT9W\n',
    'K7MQ4-XRT9W.',
    '«k7mq4xrt9w»',
    '\u200eK7MQ4XRT9W',
    'к7мQ4хRт9W',
    'Ｋ７ＭＱ４ＸＲＴ９Ｗ',
    `${url}?lang=ru&utm_source=chat`,
    `zveno://invite/${CODE.toLowerCase()}/`,
    textsIn('ru')('team.invite.message', { url, code: CODE }),
  ])('reads %j', (typed) => expect(readCode(typed)).toEqual({ code: CODE }));

  test.each([
    ['', 'length'],
    ['K7MQ4XRT9', 'length'],
    [`${url}2`, 'length'],
    ['K7MQ4XRT90', 'alphabet'],
    ['K7MQ4XRT9Ж', 'alphabet'],
  ])('says what is wrong with %j', (typed, fault) => expect(readCode(typed)).toEqual({ fault }));

  test('reads back every code, and gives nothing that is not one', () => {
    const codes = fc.stringOf(fc.constantFrom(...CODE_ALPHABET), { minLength: 10, maxLength: 10 });
    fc.assert(
      fc.property(codes, (code) => readCode(code.toLowerCase()).code === code),
      { seed: 5 },
    );
    fc.assert(
      fc.property(fc.fullUnicodeString(), (typed) => /^([A-Z2-9]{10})?$/.test(readCode(typed).code ?? '')),
      { seed: 5 },
    );
  });

  test('the alphabet has no characters that are taken for each other', () =>
    expect(CODE_ALPHABET).not.toMatch(/[0O1IL]/));
});

test.each(['zveno://Console', 'zveno://invite/', 'https://join.example/consent', ''])(
  '%j is not an invitation link',
  (link) => expect(codeInLink(link)).toBeNull(),
);

test.each([
  [{}, 999, 'active'],
  [{}, 1000, 'expired'],
  [{ uses: 20 }, 0, 'usedUp'],
  [{ revoked: true, uses: 20 }, 1000, 'revoked'],
])('an invitation with %j at %d is %s', (change, now, state) =>
  expect(invitationState({ revoked: false, uses: 19, maxUses: 20, expiresAt: 1000, ...change }, now)).toBe(
    state,
  ),
);
