import { existsSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { readSettings } from '@/config/readSettings';

import { functionsBundle } from './functionsBundle';

if (existsSync('.env')) process.loadEnvFile();

// Built in, so that the app and the server always state the same operator and retention period.
buildSync({
  ...functionsBundle('functions/src/index.ts', 'functions'),
  define: { BUILD_SETTINGS: JSON.stringify(readSettings(process.env)) },
});
