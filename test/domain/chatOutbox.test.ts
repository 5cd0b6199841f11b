import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';

import { type Deliver, startCourier } from '@/domain/chat/courier';
import { afterRetry, type Outgoing } from '@/domain/chat/outbox';
import { Refusal } from '@/domain/refusals';
import { DAY, MINUTE, SECOND } from '@/domain/time';

const pass = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);
const sleep = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));
const outage = () => Promise.reject(new Error('unreachable'));

function makeDevice(deliver: Deliver) {
  let store = createStore(() => ({ messages: [] as Outgoing[] }));
  let courier = startCourier(store, deliver);
  const outbox = () => store.getState().messages;
  return {
    outbox,
    write: (clientId: string, address = 'support') =>
      store.setState({
        messages: [
          ...outbox(),
          { clientId, address, text: clientId, queuedAt: Date.now(), state: 'queued', refusal: null },
        ],
      }),
    retry: (clientId: string) => store.setState({ messages: afterRetry(outbox(), clientId, Date.now()) }),
    signOut: () => store.setState({ messages: [] }),
    reconnect: () => courier.hurry(),
    restart: () => {
      courier.stop();
      const onDisk = JSON.stringify(store.getState());
      store = createStore(() => JSON.parse(onDisk));
      courier = startCourier(store, deliver);
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('retries after 2, 4, 8, 16 and 32 seconds, then each minute, and fails after ten', async () => {
  const tries: number[] = [];
  const device = makeDevice(() => {
    tries.push(Date.now() / SECOND);
    return outage();
  });
  device.write('a');
  await pass(10 * MINUTE - 1);
  expect(device.outbox()).toMatchObject([{ state: 'queued' }]);
  await pass(DAY);
  expect(tries).toEqual([0, 2, 6, 14, 30, 62, 122, 182, 242, 302, 362, 422, 482, 542, 602]);
  expect(device.outbox()).toMatchObject([{ state: 'failed', refusal: null }]);
});

test('a reconnect ends a pause, and is not missed when it comes during an attempt', async () => {
  const tries: number[] = [];
  const device = makeDevice(() => {
    tries.push(Date.now());
    return sleep(100).then(outage);
  });
  device.write('a');
  await pass(500);
  device.reconnect();
  await pass(50);
  device.reconnect();
  await pass(3000);
  expect(tries).toEqual([0, 500, 600, 2700]);
});

test('a refusal is not retried, and holds up nothing behind it', async () => {
  const deliver = jest.fn(async ({ clientId }: Outgoing) => {
    if (clientId === 'a') throw new Refusal({ reason: 'forbidden' });
  });
  const device = makeDevice(deliver);
  device.write('a');
  device.write('b');
  await pass(MINUTE);
  expect(deliver).toHaveBeenCalledTimes(2);
  expect(device.outbox()).toMatchObject([{ clientId: 'a', state: 'failed', refusal: 'forbidden' }]);
});

test('an outage in one chat holds up that chat alone', async () => {
  const device = makeDevice(async ({ clientId }) => (clientId === 'a' ? outage() : undefined));
  device.write('a', 'one');
  device.write('b', 'one');
  device.write('c', 'other');
  await pass(SECOND);
  expect(device.outbox().map(({ clientId }) => clientId)).toEqual(['a', 'b']);
});

test('a clock set back does not keep a message sending for ever', async () => {
  const device = makeDevice(outage);
  jest.setSystemTime(365 * DAY);
  device.write('a');
  jest.setSystemTime(0);
  await pass(11 * MINUTE);
  expect(device.outbox()).toMatchObject([{ state: 'failed' }]);
});

test('an attempt under way at sign-out is no longer wanted, and puts nothing back', async () => {
  const answers: boolean[] = [];
  const device = makeDevice(async (_, wanted) => {
    answers.push(wanted());
    await sleep(SECOND);
    answers.push(wanted());
    return outage();
  });
  device.write('a');
  device.signOut();
  await pass(MINUTE);
  expect(answers).toEqual([true, false]);
  expect(device.outbox()).toEqual([]);
});

const CHATS = ['support', 'one', 'other'];
const fates = fc.array(fc.constantFrom('arrives', 'requestLost', 'replyLost', 'readStalls', 'commitStalls'), {
  minLength: 200,
  maxLength: 200,
});
const steps = fc.array(
  fc.record({
    address: fc.constantFrom(...CHATS),
    event: fc.constantFrom('none', 'restart', 'clockJump', 'airplane', 'reconnect'),
    jump: fc.integer({ min: -DAY, max: DAY }),
    wait: fc.integer({ min: 0, max: 90 * SECOND }),
  }),
  { minLength: 50, maxLength: 50 },
);

test('of 1,250 messages under lost requests and replies, restarts and clock jumps, none is lost, doubled or reordered', async () => {
  const totals = { unaided: 0, retried: 0, foundStored: 0 };
  const property = fc.asyncProperty(steps, fates, async (script, luck) => {
    const server: Outgoing[] = [];
    let network = 'flaky';
    let tries = 0;
    const store = (message: Outgoing, wanted: () => boolean) => {
      if (server.some(({ clientId }) => clientId === message.clientId)) totals.foundStored += 1;
      else if (wanted()) server.push(message);
    };
    const storedAfterFailure = new Set<string>();
    // A commit in flight cannot be withdrawn.
    const storeStalledCommit = (message: Outgoing) => {
      const isFailed = device
        .outbox()
        .some(({ clientId, state }) => clientId === message.clientId && state === 'failed');
      if (isFailed) storedAfterFailure.add(message.clientId);
      store(message, () => true);
    };
    const device = makeDevice(async (message, wanted) => {
      const fate = { flaky: luck[tries++ % luck.length], down: 'requestLost', sound: 'arrives' }[network];
      // A stalled request gets through long after the device has given up on it.
      if (fate === 'readStalls') setTimeout(() => store(message, wanted), 3 * MINUTE);
      if (fate === 'commitStalls') setTimeout(() => storeStalledCommit(message), 3 * MINUTE);
      await sleep(fate.endsWith('Stalls') ? 20 * SECOND : 300);
      if (fate === 'arrives' || fate === 'replyLost') store(message, wanted);
      if (fate !== 'arrives' || !wanted()) await outage();
    });

    for (const [index, { address, event, jump, wait }] of script.entries()) {
      device.write(String(index), address);
      if (event === 'restart') device.restart();
      if (event === 'clockJump') jest.setSystemTime(Date.now() + jump);
      if (event === 'airplane') network = 'down';
      if (event === 'reconnect') {
        network = 'flaky';
        device.reconnect();
      }
      await pass(wait);
    }
    network = 'sound';
    await pass(5 * MINUTE);

    for (const chat of CHATS) {
      const order = server
        .filter(({ address, clientId }) => address === chat && !storedAfterFailure.has(clientId))
        .map(({ text }) => Number(text));
      expect(order).toEqual([...order].sort((one, other) => one - other));
    }
    totals.unaided += server.length;
    totals.retried += device.outbox().length;
    for (const { clientId } of device.outbox()) device.retry(clientId);
    await pass(MINUTE);
    expect(device.outbox()).toEqual([]);
    expect(server.map(({ text }) => text).sort()).toEqual(Object.keys(script).sort());
  });
  jest.setSystemTime(Date.UTC(2027, 0, 1));
  await fc.assert(property, { seed: 11, numRuns: 25 });
  // The faults did bite, each way.
  expect(Math.min(...Object.values(totals))).toBeGreaterThan(100);
});
