/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@/config/settings', () => ({
  settings: require('../../../dev/settings').sampleSettings,
  appVersion: '1.0.0',
}));
