import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';

import { APP_URL, PORTS, SITE_URL } from '../settings';
import { serveInbox } from './inbox';
import { page } from './page';
import { sampleSitePage } from './sampleSites';

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'access-control-allow-origin': APP_URL,
};

const INDEX = page({
  lang: 'en',
  site: 'Zveno',
  title: 'Dev site',
  body: [
    [APP_URL, 'The app', 'The browser preview, on the emulators'],
    ['/inbox', 'Inbox', 'Every SMS and mail that the functions send'],
    ['/sites/company.example/login', 'Sample company site', 'What the web sheets open'],
  ]
    .map(
      ([href, title, text]) =>
        `<a class="card" href="${href}"><span><b>${title}</b><small>${text}</small></span></a>`,
    )
    .join(''),
});

async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { pathname } = new URL(request.url ?? '/', SITE_URL);
  response.setHeaders(new Headers(HEADERS));
  if (pathname.startsWith('/inbox')) return serveInbox(request, response);

  const [, host, path = '/'] = /^\/sites\/([\w.-]+)(\/.*)?$/.exec(pathname) ?? [];
  // Plays a site that never answers.
  if (host === 'silent.example') return;
  const { status, html } = host
    ? sampleSitePage(host, path, request.headers)
    : { status: pathname === '/' ? 200 : 404, html: INDEX };
  response.writeHead(status).end(html);
}

export async function startSite(): Promise<void> {
  const server = createServer((request, response) => {
    answer(request, response).catch((error: Error) =>
      response.writeHead(400, { 'content-type': 'text/plain' }).end(error.message),
    );
  });
  await once(server.listen(PORTS.site, '127.0.0.1'), 'listening');
}
