import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { followNetwork } from '@/services/network';
import { writeFailureStore } from '@/stores/deviceStorage';
import { idempotencyKey } from '@/stores/drafts';
import { keep } from '@/stores/keep';
import { linksStore, storeLinks } from '@/stores/links';
import { networkStore, onReconnect } from '@/stores/network';
import { outboxStore } from '@/stores/outbox';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

async function opened(stored: string) {
  await AsyncStorage.setItem('zveno.sample', stored);
  const store = keep('sample', 1, { notes: [] });
  await store.open();
  return store;
}

test('a read that fails once loses nothing', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));
  expect((await opened('{"version":1,"state":{"notes":["a"]}}')).getState()).toEqual({ notes: ['a'] });
});

test.each(['{"version":1,"sta', 'null', '{"version":1,"state":"x"}', '{"version":1,"state":{"notes":7}}'])(
  'a store spoiled to %s opens empty',
  async (stored) => expect((await opened(stored)).getState()).toEqual({ notes: [] }),
);

test('a write to a full disk is flagged and keeps the state in memory', async () => {
  const store = await opened('null');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));
  await store.setState({ notes: ['a'] });
  expect([store.getState().notes, writeFailureStore.getState()['zveno.sample']]).toEqual([['a'], true]);
});

describe('after every read at launch has failed', () => {
  const STORED_VALUE = '{"version":1,"state":{"notes":["a"]}}';
  let store;
  beforeEach(async () => {
    const error = new Error('Database is locked');
    jest
      .mocked(AsyncStorage.getItem)
      .mockRejectedValueOnce(error)
      .mockRejectedValueOnce(error)
      .mockRejectedValueOnce(error);
    store = await opened(STORED_VALUE);
  });

  test('a write does not overwrite the stored value', async () => {
    await store.setState({ notes: ['b'] });
    expect(await AsyncStorage.getItem('zveno.sample')).toBe(STORED_VALUE);
  });

  test('a reset removes the stored value', async () => {
    store.reset();
    expect(await AsyncStorage.getItem('zveno.sample')).not.toContain('"a"');
  });
});

test('an outbox stored by 1.0.0 opens whole', async () => {
  const messages = [
    { clientId: 'a', address: 'support', text: 'Hello', queuedAt: 1, state: 'failed', refusal: null },
  ];
  await AsyncStorage.setItem('zveno.outbox', JSON.stringify({ version: 1, state: { messages } }));
  await outboxStore.open();
  expect(outboxStore.getState()).toEqual({ messages, unconfirmedIds: {} });
});

test('a submission keeps its key until its content changes', () => {
  const key = idempotencyKey('request', { phone: '1' });
  expect(idempotencyKey('request', { phone: '1' })).toBe(key);
  expect(idempotencyKey('request', { phone: '2' })).not.toBe(key);
});

test('a kept link outlasts an empty list and one that is not https', () => {
  const login = { key: 'login' as const, value: 'https://new.example', label_ru: 'Вход', label_en: 'Login' };
  storeLinks([login]);
  storeLinks([]);
  storeLinks([{ ...login, value: 'http://new.example' }]);
  expect(linksStore.getState()).toEqual({ login });
});

test('a stale "offline" is corrected when the app comes to the front', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  const reconnected = jest.fn();
  followNetwork();
  await Promise.resolve();
  jest.mocked(addNetworkStateListener).mock.calls[0][0]({ isConnected: false });
  onReconnect(reconnected);
  expect(networkStore.getState().online).toBe(false);

  jest.mocked(AppState.addEventListener).mock.calls.at(-1)[1]('active');
  await Promise.resolve();
  expect([networkStore.getState().online, reconnected.mock.calls.length]).toEqual([true, 1]);
});
