import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

import { PORTS } from '../../dev/settings';

/**
 * `dropResponses`: the emulator handles the request, and the connection is then reset.
 * `delayResponses`: each response starts after RESPONSE_DELAY_MS.
 * `neverRespond`: the request is accepted and never forwarded.
 * `refuseConnections`: the connection is reset, as while a server restarts.
 */
type Fault = 'none' | 'dropResponses' | 'delayResponses' | 'neverRespond' | 'refuseConnections';

const RESPONSE_DELAY_MS = 800;
const EMULATOR_PORTS: number[] = [PORTS.auth, PORTS.firestore, PORTS.functions];
const FORWARDED_PORTS: number[] = [...EMULATOR_PORTS, PORTS.app, PORTS.site];

/** An HTTP proxy that forwards only to this project's local servers, and injects faults into emulator traffic. */
export async function startFaultProxy() {
  let currentFault: Fault = 'none';

  const server = createServer((request, response) => {
    const url = new URL(request.url);
    const port = Number(url.port);
    const isForwarded = ['localhost', '127.0.0.1'].includes(url.hostname) && FORWARDED_PORTS.includes(port);
    // A CORS preflight passes, because a phone sends none.
    const fault = EMULATOR_PORTS.includes(port) && request.method !== 'OPTIONS' ? currentFault : 'none';
    if (!isForwarded || fault === 'refuseConnections') return response.destroy();
    if (fault === 'neverRespond') return;

    const upstream = sendRequest(url, { method: request.method, headers: request.headers, agent: false });
    upstream.on('error', () => response.destroy());
    upstream.on('response', (upstreamResponse) => {
      if (fault === 'dropResponses') return response.destroy();
      setTimeout(
        () =>
          upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers)),
        fault === 'delayResponses' ? RESPONSE_DELAY_MS : 0,
      );
    });
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setFault: (fault: Fault) => {
      currentFault = fault;
    },
    resetConnections: () => server.closeAllConnections(),
    close: () => server.close().closeAllConnections(),
  };
}
