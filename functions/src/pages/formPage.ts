import { invitationPath } from '@/domain/team/invitationCode';

import type { FoundInvitation } from '../team/invitations';
import { pageReply } from './layout';
import { html, type Markup } from './markup';
import { type FormFailure, requestForm } from './requestForm';
import type { Reply, View } from './visit';

interface FormPage {
  path: string;
  invitation?: FoundInvitation | null;
  failure?: FormFailure;
  status?: number;
}

function appCard({ t }: View, code: string): Markup {
  return html`<div class="card centered">
    <h2>${t('team.page.haveApp')}</h2>
    <a class="button secondary" href="zveno:/${invitationPath(code)}">${t('team.page.openApp')}</a>
    <p><small>${t('team.page.typeCode')}</small> <b class="code">${code}</b></p>
  </div>`;
}

/** The page around the registration form: an invitation's, or the plain one at the root. */
export function formPage(view: View, { path, invitation, failure, status }: FormPage): Reply {
  const { settings, t } = view;
  const form = requestForm(view, { path, asksSponsor: path === '/', failure });
  const page = {
    path,
    status,
    hasForm: true,
    description: t('team.page.pitch', { team: settings.team.name }),
  };
  if (!invitation) return pageReply(view, { ...page, title: t('requests.intro.title'), content: form });
  const { sponsor, code } = invitation;
  return pageReply(view, {
    ...page,
    title: t('team.page.invites', { name: sponsor.name }),
    badge: html`${t('team.page.sponsor')} <b>${sponsor.partnerId}</b>`,
    content: html`${form}${appCard(view, code)}`,
  });
}
