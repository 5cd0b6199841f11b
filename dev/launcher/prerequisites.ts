import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { delimiter, join } from 'node:path';

import { PORTS } from '../settings';

const OLDEST_NODE = '20.19.4';
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function onPath(...names: string[]): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser', 'google-chrome') ?? MAC_CHROME;
  if (!existsSync(found)) throw new Error('Chromium is missing. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

function answersAt(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ host, port }, () => {
      socket.destroy();
      resolve(true);
    }).on('error', () => resolve(false));
  });
}

/** Throws one error that names every missing program and every busy port. */
export async function checkPrerequisites(): Promise<void> {
  const faults: string[] = [];
  if (process.versions.node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) < 0) {
    faults.push(`Node ${process.versions.node} is too old. Install ${OLDEST_NODE} or newer.`);
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    faults.push('Java is missing. The Firestore emulator needs it: install a JDK.');
  }
  if (!onPath('firebase')) faults.push('The Firebase CLI is missing. Run: npm install -g firebase-tools');
  for (const [name, port] of Object.entries(PORTS)) {
    if ((await answersAt('127.0.0.1', port)) || (await answersAt('::1', port))) {
      faults.push(`Port ${port} (${name}) is busy. Stop what uses it; it may be another "npm run dev".`);
    }
  }
  if (faults.length > 0) throw new Error(faults.join('\n'));
}
