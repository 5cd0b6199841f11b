import { existsSync } from 'node:fs';

import { describeSampleAccounts } from '../seed/accounts';
import { seedOnce } from '../seed/seedOnce';
import { APP_URL, PORTS, SITE_URL } from '../settings';
import { startBackend } from './backend';
import { checkPrerequisites } from './prerequisites';
import { main, serve, waitFor } from './processes';

const DATA = 'dev/.data';

const LAZY_CHUNK_PATHS = ['/dev/web/core.bundle', '/dev/web/map/library.bundle'];

async function fetchBundle(url: URL): Promise<void> {
  const response = await fetch(url);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro returned HTTP ${response.status} for ${url.pathname}: ${body}`);
}

/** Has Metro build the entry and its lazy chunks now, so that the first visit waits for none of them. */
async function buildPreview(): Promise<void> {
  await waitFor('The app', async () => (await fetch(APP_URL)).ok);
  const [, scriptPath = ''] = /<script src="([^"]+)"/.exec(await (await fetch(APP_URL)).text()) ?? [];
  const entryUrl = new URL(scriptPath, APP_URL);
  await fetchBundle(entryUrl);
  for (const chunkPath of LAZY_CHUNK_PATHS) {
    await fetchBundle(new URL(`${chunkPath}${entryUrl.search}&modulesOnly=true&runModule=false`, APP_URL));
  }
}

main(async () => {
  await checkPrerequisites();
  console.log('Starting the emulators and building the app. The first start takes a minute or two.');
  serve('expo', ['start', 'dev', '--port', String(PORTS.app)], /error|failed|unable/i);
  const kept = existsSync(`${DATA}/firebase-export-metadata.json`) ? ['--import', DATA] : [];
  await startBackend([...kept, '--export-on-exit', DATA]);
  await seedOnce();
  await buildPreview();

  console.log(`
Zveno is running.

  App        ${APP_URL}
  Dev site   ${SITE_URL}
  Inbox      ${SITE_URL}/inbox

${describeSampleAccounts()}

Ctrl-C stops everything and keeps the data in ${DATA}. Delete that folder to start afresh.`);
  await new Promise(() => {});
});
