import type { IncomingMessage, ServerResponse } from 'node:http';

export async function serveInbox(_request: IncomingMessage, response: ServerResponse): Promise<void> {
  response.end();
}
