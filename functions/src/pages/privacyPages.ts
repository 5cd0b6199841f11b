import { CONSENT_VERSION } from '@/domain/consent/consent';
import { consentSections } from '@/i18n/consentSections';

import { pageReply } from './layout';
import { html, type Markup } from './markup';
import type { Reply, View } from './visit';

const DELETED = ['profile', 'requests', 'supportChat', 'team', 'businessChats', 'consents'] as const;
const KEPT = ['company', 'forOthers', 'centres'] as const;

const section = (title: string, body: Markup): Markup =>
  html`<section>
    <h2>${title}</h2>
    ${body}
  </section>`;
const paragraph = (text: string): Markup => html`<p>${text}</p>`;
const list = (items: string[]): Markup =>
  html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
const article = (sections: Markup[]): Markup => html`<article class="card">${sections}</article>`;

export function consentPage(view: View): Reply {
  const { settings, t } = view;
  return pageReply(view, {
    path: '/consent',
    title: t('consent.heading'),
    description: t('consent.version', { version: CONSENT_VERSION }),
    content: article(
      consentSections(settings.team, t).map(({ title, body }) => section(title, paragraph(body))),
    ),
  });
}

export function deletionPage(view: View): Reply {
  const { settings, t } = view;
  const replace = { ...settings.team, entry: t('accounts.deletion.entry') };
  const sections = [
    ...(['inApp', 'byMail'] as const).map((way) =>
      section(
        t(`team.page.deletion.${way}.title`),
        paragraph(t(`team.page.deletion.${way}.body`, { replace })),
      ),
    ),
    section(t('accounts.deletion.goes'), list(DELETED.map((item) => t(`accounts.deletion.${item}`)))),
    section(t('accounts.deletion.stays'), list(KEPT.map((item) => t(`accounts.deletion.${item}`)))),
  ];
  return pageReply(view, {
    path: '/delete-data',
    title: t('team.page.deletion.title'),
    content: article(sections),
  });
}
