import { existsSync } from 'node:fs';

import { describeSampleAccounts } from '../seed/accounts';
import { seedOnce } from '../seed/seedOnce';
import { APP_URL, PORTS, SITE_URL } from '../settings';
import { startBackend } from './backend';
import { checkPrerequisites } from './prerequisites';
import { main, serve, waitFor } from './processes';

const DATA = 'dev/.data';

/** Has Metro build the page's script now, so that the first visit does not wait for it. */
async function buildPreview(): Promise<void> {
  await waitFor('The app', async () => (await fetch(APP_URL)).ok);
  const [, script = ''] = /<script src="([^"]+)"/.exec(await (await fetch(APP_URL)).text()) ?? [];
  const reply = await fetch(new URL(script, APP_URL));
  const built = await reply.text();
  if (!reply.ok) throw new Error(`The app does not build: ${built}`);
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
