import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { networkStore } from '@/stores/network';

function note({ isConnected }: NetworkState, cameToFront = false): void {
  const online = isConnected !== false;
  networkStore.setState((before) => ({
    online,
    chances: before.chances + Number(cameToFront || (online && !before.online)),
  }));
}

function ask(cameToFront: boolean): void {
  getNetworkStateAsync().then(
    (state) => note(state, cameToFront),
    () => note({}, cameToFront),
  );
}

export function followNetwork(): () => void {
  ask(false);
  const subscriptions = [
    addNetworkStateListener((state) => note(state)),
    AppState.addEventListener('change', (state) => state === 'active' && ask(true)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
