import { once } from 'node:events';
import { createServer } from 'node:http';
import { resolve } from 'node:path';

import sirv from 'sirv';

import { PORTS } from '../settings';
import { run } from './processes';

const FOLDER = 'dev/dist';

/** Exports the browser preview as a release is built, minified and with no development checks, and serves it. */
export async function serveBuiltPreview(): Promise<void> {
  await run('expo', ['export', '--platform', 'web', '--output-dir', resolve(FOLDER)], { cwd: 'dev' });
  await once(createServer(sirv(FOLDER, { single: true })).listen(PORTS.app, 'localhost'), 'listening');
}
