import type { RegistrationRequest } from '@/domain/requests/request';
import type { Team } from '@/domain/settings';
import { cleanLine } from '@/domain/text';
import { textsIn } from '@/i18n/texts';

import type { Mail } from '../delivery/senders';

/** In the applicant's language. The subject holds nothing that an applicant or an agent typed. */
export function composeMail(team: Team, request: RegistrationRequest): Omit<Mail, 'to'> {
  const { locale, status, applicantName, link, note } = request;
  const t = textsIn(locale);
  const accepted = link ? 'link' : 'processed';
  const outcome = status === 'rejected' ? 'rejected' : accepted;
  const paragraphs = [
    t('console.letter.greeting', { name: cleanLine(applicantName) }),
    t(`console.letter.lead.${outcome}`),
    link,
    note && `${t('requests.mine.note')}:\n${note}`,
    t('console.letter.signature', { team: team.name }),
  ];
  return { subject: t(`console.letter.subject.${outcome}`), text: paragraphs.filter(Boolean).join('\n\n') };
}

/** The link comes last, so that no punctuation joins it. */
export function composeSms(team: Team, { locale, link }: RegistrationRequest): string {
  return `${team.name}. ${textsIn(locale)('console.letter.sms')} ${link}`;
}
