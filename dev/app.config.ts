import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { describeApp } from '../src/config/describeApp';
import { sampleSettings } from './settings';

const config: ExpoConfig = {
  ...describeApp(sampleSettings, '../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png', output: 'single' },
};

export default config;
