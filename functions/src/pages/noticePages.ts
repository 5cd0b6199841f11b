import { type Tone, tones } from '@/styles/theme/colors';

import { type Page, pageReply } from './layout';
import { html, type Markup } from './markup';
import type { Reply, View } from './visit';

const RING = 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20';
const DRAWINGS = { tick: 'M4 13l5 5L20 6', clock: `${RING}M12 6v7h5`, warning: `${RING}M12 7v6m0 4v.1` };

function sign(drawing: keyof typeof DRAWINGS, tone: Tone): Markup {
  const { fill, ink } = tones[tone];
  return html`<svg class="sign" viewBox="0 0 24 24" style="background: ${fill}" aria-hidden="true">
    <path d="${DRAWINGS[drawing]}" stroke="${ink}" />
  </svg>`;
}

/** Says what went wrong, and still offers the registration form. */
function deadEnd(
  view: View,
  page: Omit<Page, 'content'>,
  picture: Markup,
  text: string,
  action: string,
): Reply {
  const content = html`<div class="card centered">
    ${picture}
    <p>${text}</p>
    <a class="button" href="${view.href('/')}">${action}</a>
  </div>`;
  return pageReply(view, { ...page, content });
}

export function expiredPage(view: View, path: string): Reply {
  const { t } = view;
  const page = { path, title: t('refusals.invitationExpired'), status: 404 };
  return deadEnd(
    view,
    page,
    sign('clock', 'brand'),
    t('team.invitation.expiredText'),
    t('team.invitation.registerAnyway'),
  );
}

export function missingPage(view: View): Reply {
  const { t } = view;
  const page = { path: '/not-found', title: t('team.page.missing.title'), status: 404 };
  return deadEnd(
    view,
    page,
    sign('warning', 'brand'),
    t('team.page.missing.text'),
    t('requests.choice.register.title'),
  );
}

export function outagePage(view: View, path: string): Reply {
  const { t, href } = view;
  const content = html`<div class="card centered">
    ${sign('warning', 'brand')}
    <p>${t('common.error.text')}</p>
    <a class="button" href="${href(path)}">${t('common.retry')}</a>
  </div>`;
  return pageReply(view, { path, title: t('common.error.title'), content, status: 503 });
}

export function sentPage(view: View): Reply {
  const { t } = view;
  const steps = [t('requests.sent.check'), t('requests.sent.act.register'), t('team.page.follow')];
  const content = html`<div class="card">
    ${sign('tick', 'good')}
    <h2>${t('requests.sent.next')}</h2>
    <ol>
      ${steps.map((step) => html`<li>${step}</li>`)}
    </ol>
  </div>`;
  return pageReply(view, {
    path: '/sent',
    title: t('requests.sent.title'),
    description: t('requests.sent.text'),
    content,
  });
}
