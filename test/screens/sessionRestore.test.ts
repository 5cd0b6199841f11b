import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';

import { Refusal } from '@/domain/refusals';
import { DAY } from '@/domain/time';
import { connectFromPhone } from '@/phone/firebase';
import { followSession } from '@/services/accounts/followSession';
import { signOut } from '@/services/accounts/leave';
import { backend, provideBackend } from '@/services/backend';
import { call } from '@/services/call';
import { deliverMessage } from '@/services/chat/deliver';
import { ensureSession } from '@/services/session';
import { deviceStore } from '@/stores/device';
import { sessionStore } from '@/stores/session';

// The React Native build of Firebase Auth runs unmodified. Only its HTTP responses are stubbed.
jest.mock('@/services/call', () => ({ call: jest.fn() }));

const GUEST_UID = 'guest-1';
const SUCCESS_BODY = {
  idToken: 'id',
  refreshToken: 'refresh',
  expiresIn: '3600',
  localId: GUEST_UID,
  users: [{ localId: GUEST_UID }],
};

const fetchMock = jest.fn();
const onRestoreFailed = jest.fn();
let unsubscribe = () => {};

function setAuthResponse(status: number, body: object) {
  fetchMock.mockResolvedValue({ ok: status === 200, status, json: async () => body });
}

async function launchApp() {
  unsubscribe();
  await Promise.all(getApps().map(deleteApp));
  provideBackend(connectFromPhone);
  unsubscribe = followSession({ onAccountEnded: () => {}, onRestoreFailed });
}

async function launchDuringAuthOutage() {
  setAuthResponse(503, { error: { message: 'UNAVAILABLE' } });
  jest.mocked(call).mockRejectedValue(new Error('internal'));
  await launchApp();
  await waitFor(() => expect(onRestoreFailed).toHaveBeenCalled());
}

beforeEach(async () => {
  globalThis.fetch = fetchMock;
  await AsyncStorage.clear();
  sessionStore.reset();
  setAuthResponse(200, SUCCESS_BODY);
  await launchApp();
  await ensureSession();
  jest.clearAllMocks();
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

test('ensureSession waits for the stored session and creates no second guest', async () => {
  await launchApp();
  expect(await ensureSession()).toBe(GUEST_UID);
  expect(fetchMock).not.toHaveBeenCalledWith(expect.stringContaining('accounts:signUp'), expect.anything());
});

test('a launch on a full disk restores the session', async () => {
  await jest.mocked(AsyncStorage.setItem).withImplementation(
    () => Promise.reject(new Error('Disk is full')),
    async () => {
      await launchApp();
      await backend().auth.authStateReady();
    },
  );
  expect(backend().auth.currentUser?.uid).toBe(GUEST_UID);
});

test('a session that a 503 blocked is restored at the next launch', async () => {
  await launchDuringAuthOutage();
  setAuthResponse(200, SUCCESS_BODY);
  await launchApp();
  await backend().auth.authStateReady();
  expect(backend().auth.currentUser?.uid).toBe(GUEST_UID);
});

test('a session that a 503 blocked is not replaced by a new guest', async () => {
  await launchDuringAuthOutage();
  setAuthResponse(200, SUCCESS_BODY);
  await expect(ensureSession()).rejects.toMatchObject({ details: { reason: 'sessionNotRestored' } });
});

test('a message queued during a 503 fails as an outage, so the outbox retries it', async () => {
  await launchDuringAuthOutage();
  const message = {
    clientId: 'id',
    address: 'support',
    text: 'Hello',
    queuedAt: 0,
    state: 'queued',
    refusal: null,
  } as const;
  await expect(deliverMessage(message, () => true)).rejects.not.toBeInstanceOf(Refusal);
});

test('a session ends when the server reports its user as deleted', async () => {
  setAuthResponse(400, { error: { message: 'USER_NOT_FOUND' } });
  jest.mocked(call).mockResolvedValue({ isActive: false });
  await launchApp();
  await waitFor(() => expect(sessionStore.getState().uid).toBeNull());
});

test('a session with revoked credentials ends after a day of failed launches', async () => {
  setAuthResponse(400, { error: { message: 'TOKEN_EXPIRED' } });
  jest.mocked(call).mockResolvedValue({ isActive: true });
  deviceStore.setState({ restoreFailingSince: Date.now() - DAY });
  await launchApp();
  await waitFor(() => expect(sessionStore.getState().uid).toBeNull());
});

test('a signed-out user is not restored at the next launch', async () => {
  await signOut(async () => {});
  await launchApp();
  await backend().auth.authStateReady();
  expect(backend().auth.currentUser).toBeNull();
});
