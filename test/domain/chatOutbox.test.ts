import type { Outgoing } from '@/domain/chat/outbox';
import { Refusal } from '@/domain/refusals';
import { DAY, MINUTE, SECOND } from '@/domain/time';

import { makeDevice, rejectAsOutage, sleep } from '../support/outboxDevice';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('retries after 2, 4, 8, 16 and 32 seconds, then each minute, and fails after ten', async () => {
  const tries: number[] = [];
  const device = makeDevice(() => {
    tries.push(Date.now() / SECOND);
    return rejectAsOutage();
  });
  device.write('a');
  await jest.advanceTimersByTimeAsync(10 * MINUTE - 1);
  expect(device.outbox()).toMatchObject([{ state: 'queued' }]);
  await jest.advanceTimersByTimeAsync(DAY);
  expect(tries).toEqual([0, 2, 6, 14, 30, 62, 122, 182, 242, 302, 362, 422, 482, 542, 602]);
  expect(device.outbox()).toMatchObject([{ state: 'failed', refusal: null }]);
});

test('a reconnect ends a pause, and is not missed when it comes during an attempt', async () => {
  const tries: number[] = [];
  const device = makeDevice(() => {
    tries.push(Date.now());
    return sleep(100).then(rejectAsOutage);
  });
  device.write('a');
  await jest.advanceTimersByTimeAsync(500);
  device.reconnect();
  await jest.advanceTimersByTimeAsync(50);
  device.reconnect();
  await jest.advanceTimersByTimeAsync(3000);
  expect(tries).toEqual([0, 500, 600, 2700]);
});

test('a refusal is not retried, and holds up nothing behind it', async () => {
  const deliver = jest.fn(async ({ clientId }: Outgoing) => {
    if (clientId === 'a') throw new Refusal({ reason: 'forbidden' });
  });
  const device = makeDevice(deliver);
  device.write('a');
  device.write('b');
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(deliver).toHaveBeenCalledTimes(2);
  expect(device.outbox()).toMatchObject([{ clientId: 'a', state: 'failed', refusal: 'forbidden' }]);
});

test('an outage in one chat holds up that chat alone', async () => {
  const device = makeDevice(async ({ clientId }) => (clientId === 'a' ? rejectAsOutage() : undefined));
  device.write('a', 'one');
  device.write('b', 'one');
  device.write('c', 'other');
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(device.outbox().map(({ clientId }) => clientId)).toEqual(['a', 'b']);
});

test('a clock set back does not keep a message sending for ever', async () => {
  const device = makeDevice(rejectAsOutage);
  jest.setSystemTime(365 * DAY);
  device.write('a');
  jest.setSystemTime(0);
  await jest.advanceTimersByTimeAsync(11 * MINUTE);
  expect(device.outbox()).toMatchObject([{ state: 'failed' }]);
});

test('at sign-out, an attempt sees that its message is no longer queued, and puts nothing back', async () => {
  const answers: boolean[] = [];
  const device = makeDevice(async (_, isStillQueued) => {
    answers.push(isStillQueued());
    await sleep(SECOND);
    answers.push(isStillQueued());
    return rejectAsOutage();
  });
  device.write('a');
  device.signOut();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(answers).toEqual([true, false]);
  expect(device.outbox()).toEqual([]);
});

describe('after a message has failed', () => {
  const deliverMessage = jest.fn();
  const cancelDelivery = jest.fn();
  const getCalledIds = (mock: jest.Mock) => mock.mock.calls.map(([{ clientId }]) => clientId);
  let device: ReturnType<typeof makeDevice>;

  beforeEach(async () => {
    deliverMessage.mockImplementation(rejectAsOutage);
    device = makeDevice(deliverMessage, cancelDelivery);
    device.write('failed');
    await jest.advanceTimersByTimeAsync(11 * MINUTE);
    jest.resetAllMocks();
  });

  test('its delivery is cancelled once, however many messages follow', async () => {
    device.write('a');
    device.write('b');
    await jest.advanceTimersByTimeAsync(SECOND);
    expect(getCalledIds(cancelDelivery)).toEqual(['failed']);
    expect(getCalledIds(deliverMessage)).toEqual(['a', 'b']);
  });

  test('the next message waits until the cancellation succeeds', async () => {
    cancelDelivery.mockImplementation(rejectAsOutage);
    device.write('a');
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(deliverMessage).not.toHaveBeenCalled();
  });

  test('its own retry cancels nothing', async () => {
    device.retry('failed');
    device.write('a');
    await jest.advanceTimersByTimeAsync(SECOND);
    expect(cancelDelivery).not.toHaveBeenCalled();
    expect(device.outbox()).toEqual([]);
  });

  test('a message in another chat cancels nothing', async () => {
    device.write('a', 'other');
    await jest.advanceTimersByTimeAsync(SECOND);
    expect(cancelDelivery).not.toHaveBeenCalled();
    expect(getCalledIds(deliverMessage)).toEqual(['a']);
  });
});
