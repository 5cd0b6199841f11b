import fc from 'fast-check';

import { checkInput } from '@/domain/checkInput';

import { db } from '../../functions/src/common/firebase';
import { makeAccount } from '../support/samples';

// Notes each callable's definition on its way through, so that a new one is tested with no list to keep.
jest.doMock('../../functions/src/common/callable', () => {
  const actual = jest.requireActual('../../functions/src/common/callable');
  return { ...actual, callable: (definition) => Object.assign(actual.callable(definition), { definition }) };
});

const { allIn, emptyDatabase, makeGuest, makeServer, verdictOf } = jest.requireActual('./support/server');
const { call, functions } = makeServer();
const definitions = Object.entries(functions).flatMap(([deployedAs, one]) =>
  'definition' in one ? [{ ...(one.definition as object), deployedAs }] : [],
);

/** Each is right for some field and wrong for most. */
const VALUES = [
  ...[
    null,
    true,
    false,
    0,
    1,
    -1,
    20,
    0.5,
    55.79,
    1e21,
    [],
    [[]],
    ['a1', 'b2'],
    ['a/b'],
    [null],
    {},
    { toString: 1 },
  ],
  ...[
    '',
    ' ',
    '.',
    '..',
    'a/b',
    '__x__',
    'a1',
    'info',
    'support-x',
    '\u0000',
    '\ud800',
    '123456',
    'K7MQ4XRT9W',
    'RU',
  ],
  ...[
    'Иван <b>$t(x){{y}}',
    '+79123456789',
    'a@example.com',
    'https://company.example',
    'x'.repeat(2100),
    { lat: 55.79, lng: 49.1 },
  ],
];

/** The values of each field that its own rule lets through. */
function passingValues({ fields }) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => {
      const passing = [...VALUES, ...(field.describe().oneOf ?? [])].filter((value) => {
        try {
          return field.isValidSync(value);
        } catch {
          return false;
        }
      });
      return [name, fc.constantFrom(...(passing.length > 0 ? passing : VALUES))];
    }),
  );
}

const sample = (inputs, keep, count) =>
  fc.sample(inputs, { seed: 2027, numRuns: 400 }).filter(keep).slice(0, count);

describe.each(definitions)('$name', ({ name, deployedAs, access, schema }) => {
  const isWellFormed = (input) => !checkInput(schema, input).faults;
  const fields = passingValues(schema);
  let agent;

  beforeAll(async () => {
    await emptyDatabase();
    agent = await makeAccount({ role: 'support' });
  });

  test('gives malformed or oversized input a named refusal, and stores nothing', async () => {
    const spoiled = Object.keys(fields).flatMap((field) =>
      sample(
        fc.record({ ...fields, [field]: fc.oneof(fc.constantFrom(...VALUES), fc.jsonValue()) }),
        (input) => !isWellFormed(input),
        6,
      ),
    );
    const inputs = [...spoiled, 'text', 7, [], { extra: 'x'.repeat(100_000) }];
    const verdicts = await Promise.all(inputs.map((input) => verdictOf(call(deployedAs, agent, input))));

    expect(
      verdicts.filter((verdict) => !/^(invalidInput|inputTooLarge|consent(Missing|Outdated))$/.test(verdict)),
    ).toEqual([]);
    expect((await db().listCollections()).map(({ id }) => id)).toEqual(['users']);
    expect(await allIn('users')).toMatchObject([{ id: agent.uid }]);
  });

  test(`admits only: ${access}`, async () => {
    const outsiders =
      {
        session: [{}],
        partner: [{}, makeGuest()],
        support: [{}, makeGuest(), { ...agent, role: 'partner' }],
      }[access] ?? [];
    const verdicts = await Promise.all(outsiders.map((outsider) => verdictOf(call(name, outsider, {}))));
    expect([deployedAs, ...verdicts]).toEqual([
      name,
      ...outsiders.map(() => expect.stringMatching(/^(noSession|signInRequired|forbidden)$/)),
    ]);
  });

  test('answers odd but well-formed input with a result or a named refusal', async () => {
    const inputs = sample(fc.record(fields), isWellFormed, 6);
    expect(inputs).not.toEqual([]);
    for (const input of inputs)
      await expect(verdictOf(call(name, agent, { ...input, constructor: 1 }))).resolves.toMatch(/^\w+$/);
  });
});
