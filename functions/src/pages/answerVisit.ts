import type { Settings } from '@/domain/settings';
import { codeInLink } from '@/domain/team/invitationCode';

import { answerRegistration } from './answerRegistration';
import { androidAssociation, appleAssociation } from './appLinks';
import { icon } from './icon';
import { missingPage, sentPage } from './noticePages';
import { consentPage, deletionPage } from './privacyPages';
import { type Reply, type View, viewOf, type Visit } from './visit';

const FIXED_PAGES = new Map<string, (view: View) => Reply>([
  ['/sent', sentPage],
  ['/consent', consentPage],
  ['/delete-data', deletionPage],
  ['/icon.png', icon],
  ['/.well-known/apple-app-site-association', appleAssociation],
  ['/.well-known/assetlinks.json', androidAssociation],
]);

export async function answerVisit(settings: Settings, visit: Visit): Promise<Reply> {
  const view = viewOf(settings, visit);
  const path = visit.path.replace(/\/$/, '');
  const code = codeInLink(path);
  if (code || !path) return answerRegistration(view, code);
  return (FIXED_PAGES.get(path) ?? missingPage)(view);
}
