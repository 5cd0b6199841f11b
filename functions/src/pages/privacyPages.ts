import { CONSENT_VERSION } from '@/domain/consent/consent';
import { consentSections } from '@/i18n/consentSections';

import { pageReply } from './layout';
import { html, type Markup } from './markup';
import type { Reply, View } from './visit';

const DELETION_SECTIONS = ['inApp', 'byMail', 'what', 'kept'] as const;

function article(sections: { title: string; body: string }[]): Markup {
  return html`<article class="card">
    ${sections.map(
      ({ title, body }) =>
        html`<section>
          <h2>${title}</h2>
          <p>${body}</p>
        </section>`,
    )}
  </article>`;
}

export function consentPage(view: View): Reply {
  const { settings, t } = view;
  return pageReply(view, {
    path: '/consent',
    title: t('consent.heading'),
    description: t('consent.version', { version: CONSENT_VERSION }),
    content: article(consentSections(settings.team, t)),
  });
}

export function deletionPage(view: View): Reply {
  const { settings, t } = view;
  const replace = { ...settings.team, period: t('consent.days', { count: settings.team.retentionDays }) };
  const sections = DELETION_SECTIONS.map((section) => ({
    title: t(`team.page.deletion.${section}.title`),
    body: t(`team.page.deletion.${section}.body`, { replace }),
  }));
  return pageReply(view, {
    path: '/delete-data',
    title: t('team.page.deletion.title'),
    content: article(sections),
  });
}
