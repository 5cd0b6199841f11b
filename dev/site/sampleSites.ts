import type { IncomingHttpHeaders } from 'node:http';

import { BAD_CERTIFICATE } from './addresses';
import { companyPage, type Say } from './company';
import { page } from './page';

/** In the app's frame a link is handed to the sheet, as a phone's web view does. In a tab it stays local. */
const linkScript = (host: string): string => `<script>
addEventListener('click', (event) => {
  const link = event.target.closest('a');
  if (!link) return;
  event.preventDefault();
  if (link.dataset.cookie) document.cookie = link.dataset.cookie + '; path=/';
  const url = new URL(link.getAttribute('href'), 'https://${host}').href;
  if (parent === window) location.assign(url.replace('https://', '/sites/'));
  else parent.postMessage({ kind: link.target ? 'window' : 'link', url }, '*');
});
</script>`;

const FAULTS: Record<string, number> = { 'broken.example': 503, 'expired.example': BAD_CERTIFICATE };

function otherSite(host: string, say: Say): { site: string; title: string; body: string } {
  const text = say(
    'In a release this link leads to a real site. In development every .example address opens a page like this.',
    'В рабочей версии эта ссылка ведёт на настоящий сайт. При разработке любой адрес .example открывает такую страницу.',
  );
  return { site: host, title: say('Sample page', 'Страница-образец'), body: `<p class="card">${text}</p>` };
}

/** The page at https://host/path, in the browser's language. */
export function sampleSitePage(
  host: string,
  path: string,
  headers: IncomingHttpHeaders,
): { status: number; html: string } {
  const lang = headers['accept-language']?.startsWith('ru') ? 'ru' : 'en';
  const say: Say = (english, russian) => (lang === 'ru' ? russian : english);
  const loggedIn = headers.cookie?.includes('company_login=1') ?? false;
  const { status, ...content } =
    host === 'company.example'
      ? companyPage(path, loggedIn, say)
      : { status: FAULTS[host] ?? 200, ...otherSite(host, say) };
  return { status, html: page({ ...content, lang, script: linkScript(host) }) };
}
