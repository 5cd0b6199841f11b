import fc from 'fast-check';

import { checkInput } from '@/domain/checkInput';

import { db } from '../../functions/src/common/firebase';
import { makeAccount } from '../support/samples';

// Attaches each callable's definition to it, so that new callables are tested automatically.
jest.doMock('../../functions/src/common/callable', () => {
  const actual = jest.requireActual('../../functions/src/common/callable');
  return { ...actual, callable: (definition) => Object.assign(actual.callable(definition), { definition }) };
});

const { allIn, emptyDatabase, makeGuest, makeServer, verdictOf } = jest.requireActual('./support/server');
const { call, functions } = makeServer();
const definitions = Object.entries(functions).flatMap(([deployedName, cloudFunction]) =>
  'definition' in cloudFunction ? [{ ...(cloudFunction.definition as object), deployedName }] : [],
);

/** Each is valid for some fields and invalid for most. */
const SAMPLE_VALUES = [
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

/** For each field, an arbitrary of the sample values that its schema accepts. */
function buildValidArbitraries({ fields }) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => {
      const validValues = [...SAMPLE_VALUES, ...(field.describe().oneOf ?? [])].filter((value) => {
        try {
          return field.isValidSync(value);
        } catch {
          return false;
        }
      });
      return [name, fc.constantFrom(...(validValues.length > 0 ? validValues : SAMPLE_VALUES))];
    }),
  );
}

const sampleInputs = (inputs, predicate, count) =>
  fc.sample(inputs, { seed: 2027, numRuns: 400 }).filter(predicate).slice(0, count);

describe.each(definitions)('$name', ({ name, deployedName, access, schema }) => {
  const isWellFormed = (input) => !checkInput(schema, input).faults;
  const fields = buildValidArbitraries(schema);
  let agent;

  beforeAll(async () => {
    await emptyDatabase();
    agent = await makeAccount({ role: 'support' });
  });

  test('gives malformed or oversized input a named refusal, and stores nothing', async () => {
    const malformedInputs = Object.keys(fields).flatMap((field) =>
      sampleInputs(
        fc.record({ ...fields, [field]: fc.oneof(fc.constantFrom(...SAMPLE_VALUES), fc.jsonValue()) }),
        (input) => !isWellFormed(input),
        6,
      ),
    );
    const inputs = [...malformedInputs, 'text', 7, [], { extra: 'x'.repeat(100_000) }];
    const verdicts = await Promise.all(inputs.map((input) => verdictOf(call(deployedName, agent, input))));

    expect(
      verdicts.filter((verdict) => !/^(invalidInput|inputTooLarge|consent(Missing|Outdated))$/.test(verdict)),
    ).toEqual([]);
    expect((await db().listCollections()).map(({ id }) => id)).toEqual(['users']);
    expect(await allIn('users')).toMatchObject([{ id: agent.uid }]);
  });

  if (access !== 'anyone')
    test(`admits only: ${access}`, async () => {
      const unauthorizedCallers = {
        session: [{}],
        partner: [{}, makeGuest()],
        support: [{}, makeGuest(), { ...agent, role: 'partner' }],
      }[access];
      const verdicts = await Promise.all(
        unauthorizedCallers.map((caller) => verdictOf(call(name, caller, {}))),
      );
      expect(verdicts).toEqual(
        unauthorizedCallers.map(() => expect.stringMatching(/^(noSession|signInRequired|forbidden)$/)),
      );
    });

  test('is deployed under the name in its contract', () => {
    expect(deployedName).toBe(name);
  });

  test('returns a result or a named refusal for valid edge-case input', async () => {
    const inputs = sampleInputs(fc.record(fields), isWellFormed, 6);
    expect(inputs).not.toEqual([]);
    for (const input of inputs)
      await expect(verdictOf(call(name, agent, { ...input, constructor: 1 }))).resolves.toMatch(/^\w+$/);
  });
});
