import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { reasonOf, Refusal } from '@/domain/refusals';
import { backend, nudgeFirestore, provideBackend } from '@/services/backend';
import { call } from '@/services/call';
import { queryClient } from '@/services/queryClient';
import { sendIdempotently } from '@/services/sendIdempotently';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));
jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));

beforeEach(() => provideBackend(() => ({}) as never));

test.each([
  [{ code: 'functions/resource-exhausted' }, null],
  [{ code: 'functions/not-found', details: null }, null],
  [{ code: 'functions/resource-exhausted', details: { reason: 'dailyLimit' } }, 'dailyLimit'],
])('the callable error %j has the refusal reason %s', async (error, expectedReason) => {
  jest.mocked(httpsCallable).mockReturnValue((() => Promise.reject(error)) as never);
  expect(await call('adoptGuestData', {}).catch(reasonOf)).toBe(expectedReason);
});

test('nudgeFirestore disables and then enables the network, which resets its backoff', () => {
  backend();
  nudgeFirestore();
  const [disableOrder] = jest.mocked(disableNetwork).mock.invocationCallOrder;
  const [enableOrder] = jest.mocked(enableNetwork).mock.invocationCallOrder;
  expect(disableOrder).toBeLessThan(enableOrder);
});

test('a query runs while the device reports that it is offline', async () => {
  onlineManager.setOnline(false);
  expect(
    await queryClient.fetchQuery({ queryKey: ['key'], queryFn: async () => 'result', gcTime: Infinity }),
  ).toBe('result');
});

test('sendIdempotently retries with a new key after idempotencyKeyConflict', async () => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(new Refusal({ reason: 'idempotencyKeyConflict' }))
    .mockResolvedValue('stored');
  expect(await sendIdempotently('request', 'content', send)).toBe('stored');
  const [[firstKey], [secondKey]] = send.mock.calls;
  expect(secondKey).not.toBe(firstKey);
});
