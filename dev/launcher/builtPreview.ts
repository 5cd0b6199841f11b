import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { run } from './processes';

/** Exports an Expo project for the browser, minified as a release is. Returns the output directory. */
export async function exportWebBuild(projectDirectory: string): Promise<string> {
  await run('expo', ['export', '--platform', 'web'], { cwd: projectDirectory });
  return `${projectDirectory}/dist`;
}

/** Returns the server's URL. The default `port` selects a free one. */
export async function serveWebBuild(buildDirectory: string, port = 0): Promise<string> {
  const server = createServer(sirv(buildDirectory, { single: true, etag: true })).listen(port, 'localhost');
  await once(server, 'listening');
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}
