import Constants from 'expo-constants';

import type { Settings } from '@/domain/settings';

/** The build's settings, which `describeApp` put into the Expo config. */
export const settings: Settings = JSON.parse(Constants.expoConfig?.extra?.settingsJson);

export const appVersion: string = Constants.expoConfig?.version ?? '';
