import { context } from 'esbuild';

import { functionsBundle } from '../../scripts/build/functionsBundle';
import { FUNCTIONS_URL, LOCAL_ENVIRONMENT, PROJECT_ID } from '../settings';
import { startSite } from '../site/server';
import { serve, waitFor } from './processes';

/** What the functions log as a warning or worse, and the emulators' own failures. */
const NOTABLE = /"severity":"(WARNING|ERROR)"|Failed to load|^Error:|firestore\.rules:\d/;

/** The emulators report success even when the functions fail to load, so one is called. */
async function functionsAnswer(): Promise<boolean> {
  const reply = await fetch(`${FUNCTIONS_URL}/submitRequest`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"data":{}}',
  });
  return (await reply.text()).includes('noSession');
}

/** Builds and watches the functions, and starts the emulators and the dev site. */
export async function startBackend(emulatorFlags: string[] = []): Promise<void> {
  Object.assign(process.env, LOCAL_ENVIRONMENT);
  const functions = await context(functionsBundle('dev/functions/index.ts', 'dev/functions'));
  await functions.rebuild();
  await functions.watch();
  await startSite();
  const flags = [
    '--config',
    'firebase.dev.json',
    '--project',
    PROJECT_ID,
    '--only',
    'auth,firestore,functions',
  ];
  serve('firebase', ['emulators:start', ...flags, ...emulatorFlags], NOTABLE, {
    env: { FUNCTIONS_DISCOVERY_TIMEOUT: '90' },
  });
  await waitFor('The Firebase emulators', functionsAnswer);
}
