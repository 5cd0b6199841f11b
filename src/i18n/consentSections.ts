import type { TFunction } from 'i18next';

import type { Team } from '@/domain/settings';

const SECTIONS = ['who', 'what', 'why', 'others', 'howLong', 'withdraw'] as const;

/** The consent text with the team's details filled in, for the app and the web page alike. */
export function consentSections(team: Team, t: TFunction): { title: string; body: string }[] {
  const replace = { ...team, period: t('consent.days', { count: team.retentionDays }) };
  return SECTIONS.map((section) => ({
    title: t(`consent.text.${section}.title`),
    body: t(`consent.text.${section}.body`, { replace }),
  }));
}
