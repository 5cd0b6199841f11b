import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { PORTS } from '../settings';
import { run } from './processes';

/** Exports an Expo project for the browser, minified as a release is, serves it, and gives its address. */
export async function serveBuilt(project: string, port = 0): Promise<string> {
  await run('expo', ['export', '--platform', 'web'], { cwd: project });
  const server = createServer(sirv(`${project}/dist`, { single: true, etag: true })).listen(
    port,
    'localhost',
  );
  await once(server, 'listening');
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}

export const serveBuiltPreview = (): Promise<string> => serveBuilt('dev', PORTS.app);
