import { textsIn } from '@/i18n/texts';
import { colors } from '@/styles/theme/colors';

import { html, type Markup } from './markup';
import { styles } from './styles';
import type { Reply, View } from './visit';

export interface Page {
  /** Its own path, for the other language's link. Never the visitor's, which could spell another host. */
  path: string;
  title: string;
  /** Stands under the title, and in a messenger's preview. */
  description?: string;
  /** A short fact under the description. */
  badge?: Markup;
  content: Markup;
  status?: number;
  hasForm?: boolean;
}

const mark = html`<svg width="40" height="40" viewBox="-50 -50 100 100" aria-hidden="true">
  <g transform="rotate(-45)" fill="none" stroke-width="10.5" stroke="${colors.onBrand}">
    <rect x="-50" y="-22" width="60" height="34" rx="17" />
    <rect x="-10" y="-12" width="60" height="34" rx="17" stroke="${colors.onDark}" />
    <path d="M-20 -22H-7A17 17 0 0 1 10 -5" />
  </g>
</svg>`;

/** Beside a form it posts that form, so what is typed stays. It comes last, so Enter still means Submit. */
function languageSwitch({ locale, href }: View, { path, hasForm }: Page): Markup {
  const other = locale === 'ru' ? 'en' : 'ru';
  const name = textsIn(other)('team.page.languageName');
  const address = href(path, other);
  return hasForm
    ? html`<button
        class="language"
        lang="${other}"
        form="request"
        formaction="${address}"
        formnovalidate
        name="translate"
        value="yes"
      >
        ${name}
      </button>`
    : html`<a class="language" lang="${other}" href="${address}">${name}</a>`;
}

export function pageReply(view: View, page: Page): Reply {
  const { settings, locale, t, href } = view;
  const { title, description, badge, content, status = 200, hasForm } = page;
  const icon = `${settings.pagesUrl}/icon.png`;
  const { source } = html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${colors.brand}" />
        <title>${title}</title>
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="${t('common.appName')}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta property="og:image" content="${icon}" />
        <meta name="twitter:card" content="summary" />
        <link rel="icon" href="${href('/icon.png')}" />
        ${styles}
      </head>
      <body>
        <header>
          <p class="brand">${mark}${t('common.appName')}</p>
          <h1>${title}</h1>
          <p>${description}</p>
          ${badge && html`<p class="pill">${badge}</p>`}
        </header>
        <main>${content}</main>
        <footer>
          ${languageSwitch(view, page)}
          <a href="${href('/consent')}" ${hasForm && html`target="_blank"`}>${t('consent.title')}</a>
          <a href="${href('/delete-data')}" ${hasForm && html`target="_blank"`}
            >${t('team.page.deletion.title')}</a
          >
          <p><small>${t('team.page.unofficial', { team: settings.team.name })}</small></p>
        </footer>
      </body>
    </html>`;
  return { status, type: 'html', body: source, hasForm };
}
