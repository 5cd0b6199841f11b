import fc from 'fast-check';

import type { Outgoing } from '@/domain/chat/outbox';
import { DAY, MINUTE, SECOND } from '@/domain/time';

import { makeDevice, rejectAsOutage, sleep } from '../support/outboxDevice';

const CHATS = ['support', 'one', 'other'];
const ROUND_TRIP = 300;
const ATTEMPT_TIMEOUT = 20 * SECOND;
const MAX_STALL = 30 * MINUTE;

const faultsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('none', 'requestLost', 'replyLost', 'readStalls', 'commitStalls'),
    stall: fc.integer({ min: ATTEMPT_TIMEOUT + 1, max: MAX_STALL }),
  }),
  { minLength: 200, maxLength: 200 },
);
const stepsArbitrary = fc.array(
  fc.record({
    address: fc.constantFrom(...CHATS),
    event: fc.constantFrom('none', 'restart', 'clockJump', 'airplane', 'reconnect', 'retry', 'delete'),
    jump: fc.integer({ min: -DAY, max: DAY }),
    wait: fc.integer({ min: 0, max: 90 * SECOND }),
  }),
  { minLength: 50, maxLength: 50 },
);

/** A device, and a model of Firestore behind a network that applies `faults` to successive requests. */
function makeSimulation(faults) {
  const network = { state: 'faulty', requestCount: 0 };
  const stored: Outgoing[] = [];
  const tombstoneIds = new Set<string>();
  const counts = { alreadyStored: 0, refusedByTombstone: 0 };

  function commitMessage(message: Outgoing) {
    if (stored.some(({ clientId }) => clientId === message.clientId)) counts.alreadyStored += 1;
    else if (tombstoneIds.has(message.clientId)) counts.refusedByTombstone += 1;
    else stored.push(message);
  }

  async function runTransaction(commit: () => void, isStillQueued: () => boolean) {
    const { kind, stall } = {
      faulty: faults[network.requestCount++ % faults.length],
      down: { kind: 'requestLost' },
      up: { kind: 'none' },
    }[network.state];
    // A stalled read gives the device a chance to stop the commit. A stalled commit does not.
    if (kind === 'readStalls') setTimeout(() => isStillQueued() && commit(), stall);
    if (kind === 'commitStalls') setTimeout(commit, stall);
    await sleep(kind.endsWith('Stalls') ? ATTEMPT_TIMEOUT : ROUND_TRIP);
    if (isStillQueued() && (kind === 'none' || kind === 'replyLost')) commit();
    if (!isStillQueued() || kind !== 'none') await rejectAsOutage();
  }

  const device = makeDevice(
    async (message, isStillQueued) => {
      // A stalled tombstone can land between the two transactions.
      do {
        if (tombstoneIds.has(message.clientId)) {
          await runTransaction(() => tombstoneIds.delete(message.clientId), isStillQueued);
        }
        await runTransaction(() => commitMessage(message), isStillQueued);
      } while (tombstoneIds.has(message.clientId));
    },
    ({ clientId }, isStillQueued) => runTransaction(() => tombstoneIds.add(clientId), isStillQueued),
  );
  return { device, network, stored, counts };
}

/** Writes one message in each step, then restores the network and retries whatever has failed. */
async function runScenario(steps, faults) {
  const { device, network, stored, counts } = makeSimulation(faults);
  const retriedIds = new Set<string>();
  const deletedIds = new Set<string>();
  const retry = (clientId: string) => {
    retriedIds.add(clientId);
    device.retry(clientId);
  };

  for (const [index, { address, event, jump, wait }] of steps.entries()) {
    device.write(String(index), address);
    const failedId = device.outbox().find(({ state }) => state === 'failed')?.clientId;
    if (event === 'restart') device.restart();
    if (event === 'clockJump') jest.setSystemTime(Date.now() + jump);
    if (event === 'airplane') network.state = 'down';
    if (event === 'reconnect') {
      network.state = 'faulty';
      device.reconnect();
    }
    if (event === 'retry' && failedId) retry(failedId);
    if (event === 'delete' && failedId) {
      deletedIds.add(failedId);
      device.delete(failedId);
    }
    await jest.advanceTimersByTimeAsync(wait);
  }
  network.state = 'up';
  await jest.advanceTimersByTimeAsync(MAX_STALL);
  const storedWithoutRetry = stored.filter(({ clientId }) => !retriedIds.has(clientId));
  for (const { clientId } of device.outbox()) retry(clientId);
  await jest.advanceTimersByTimeAsync(MINUTE);

  return {
    outbox: device.outbox(),
    storedTexts: stored.map(({ text }) => text),
    storedWithoutRetry,
    deletedIds,
    counts: {
      ...counts,
      storedWithoutRetry: storedWithoutRetry.length,
      retried: retriedIds.size,
      deleted: deletedIds.size,
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) }));
afterEach(() => jest.useRealTimers());

test('of 2,500 messages under lost and stalled requests, lost replies, restarts and clock jumps, none is lost, doubled or reordered', async () => {
  const totals: Record<string, number> = {};
  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
    const { outbox, storedTexts, storedWithoutRetry, deletedIds, counts } = await runScenario(steps, faults);

    expect(outbox).toEqual([]);
    expect(storedTexts).toEqual(
      expect.arrayContaining(Object.keys(steps).filter((id) => !deletedIds.has(id))),
    );
    expect(storedTexts).toEqual([...new Set(storedTexts)]);
    for (const chat of CHATS) {
      const order = storedWithoutRetry
        .filter(({ address }) => address === chat)
        .map(({ clientId }) => Number(clientId));
      expect(order).toEqual([...order].sort((one, other) => one - other));
    }
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  });
  await fc.assert(property, { seed: 11, numRuns: 50 });

  // The scenarios must reach each case, or the property proves little.
  expect(Object.entries(totals).filter(([, total]) => total < 30)).toEqual([]);
});
