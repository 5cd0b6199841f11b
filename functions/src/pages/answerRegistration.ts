import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import type { RefusalDetails } from '@/domain/refusals';
import { invitationPath } from '@/domain/team/invitationCode';

import { findInvitation, type FoundInvitation } from '../team/invitations';
import { formPage } from './formPage';
import { expiredPage, outagePage } from './noticePages';
import { storePostedRequest } from './storePostedRequest';
import { type Reply, type View, viewOf } from './visit';

/** What was typed moves to the form that needs no invitation. */
function answerExpired(view: View, path: string): Reply {
  const { visit, t } = view;
  if (!visit.posted) return expiredPage(view, path);
  const failure = { title: t('refusals.invitationExpired'), text: t('team.page.expiredWhileOpen') };
  return formPage(view, { path: '/', failure, status: 422 });
}

function answerFailure(view: View, path: string, invitation: FoundInvitation | null, error: unknown): Reply {
  const { visit, t } = view;
  const text = t('common.failure.kept');
  if (error instanceof HttpsError) {
    const { reason, fields } = error.details as RefusalDetails;
    // A fault on `key` makes the form render a new one.
    const faults = reason === 'idempotencyKeyConflict' ? { key: 'invalid' } : fields;
    if (reason === 'invitationExpired') return answerExpired(view, path);
    return formPage(view, {
      path,
      invitation,
      failure: { title: t(`refusals.${reason}`), text, faults },
      status: 422,
    });
  }
  logError('The registration page failed', error);
  if (!visit.posted) return outagePage(view, path);
  return formPage(view, {
    path,
    invitation,
    failure: { title: t('common.failure.server'), text },
    status: 503,
  });
}

/** Shows or takes the registration form: an invitation's when there is a code. Showing it writes nothing. */
export async function answerRegistration(firstView: View, code: string | null): Promise<Reply> {
  const { settings, visit } = firstView;
  const path = code ? invitationPath(code) : '/';
  const submitted = visit.posted !== null && !visit.posted.translate;
  let view = firstView;
  let invitation: FoundInvitation | null = null;
  try {
    if (code) {
      invitation = await findInvitation(code);
      // A submission goes on though the invitation is not active: it may be the retry of its last use.
      if (!invitation || !(invitation.active || submitted)) return answerExpired(view, path);
      view = viewOf(settings, visit, invitation.sponsorLocale);
    }
    if (!submitted) return formPage(view, { path, invitation });
    await storePostedRequest(view, invitation);
    return { seeOther: view.href('/sent') };
  } catch (error) {
    return answerFailure(view, path, invitation, error);
  }
}
