import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useReading } from '@/hooks/chat/useReading';
import { markRead } from '@/services/chat/messages';
import { followNetwork } from '@/services/network';
import { sessionStore } from '@/stores/session';

import { renderScreen } from './support/renderScreen';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock('@/services/chat/messages', () => ({
  markRead: jest.fn(async () => {}),
  watchReadAt: () => (onValue) => {
    onValue(1000);
    return () => {};
  },
}));

function ChatWithNews() {
  useReading('team', 2000);
  return null;
}

test('a message that comes while the phone is locked turns read only when the app is in front again', async () => {
  sessionStore.setState({ uid: 'anna' });
  const subscribe = jest.spyOn(AppState, 'addEventListener');
  followNetwork();
  AppState.currentState = 'background';
  renderScreen(ChatWithNews);
  await act(async () => {});
  expect(markRead).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  await act(async () => subscribe.mock.calls.forEach(([, listener]) => listener('active')));
  expect(jest.mocked(markRead).mock.calls).toEqual([['team', 'anna', 2000]]);
});
