import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unbrokenPhone } from '@/components/accounts/unbrokenPhone';
import { Copy } from '@/components/Copy';
import { Facts } from '@/components/Facts';
import type { RequestVerdict } from '@/domain/console/contracts';
import { channelFor, needsLink } from '@/domain/console/delivery';
import type { RegistrationRequest } from '@/domain/requests/request';
import { useRequestDecision } from '@/hooks/console/useRequestDecision';
import { useLocale } from '@/hooks/useLocale';
import { textsIn } from '@/i18n/texts';

import { DecisionSheet } from './DecisionSheet';

export interface Deciding {
  request: RegistrationRequest;
  verdict: RequestVerdict;
}

interface RequestDecisionSheetProps extends Deciding {
  onClose: () => void;
  onDecided?: () => void;
}

const READY_NOTES = {
  processed: ['registered', 'willCall'],
  link: ['linkReady', 'willCall'],
  rejected: ['unreachable', 'known', 'mistaken'],
} as const;

export function RequestDecisionSheet({
  request,
  verdict,
  onClose,
  onDecided,
}: RequestDecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, kind, applicantName, email, phone, locale, submittedBy } = request;
  const sameLanguage = useLocale() === locale;
  const send = useRequestDecision(id, verdict);
  const withLink = needsLink(kind, verdict);
  const way = channelFor(email, withLink) ?? (submittedBy ? 'app' : 'nowhere');
  const readyNotes = READY_NOTES[withLink ? 'link' : verdict].map((name) => ({
    label: t(`console.decision.ready.${name}.label`),
    text: textsIn(locale)(`console.decision.ready.${name}.text`),
  }));
  return (
    <DecisionSheet
      title={t(`console.decision.title.${verdict}`)}
      id={id}
      verdict={verdict}
      needsLink={withLink}
      readyNotes={readyNotes}
      send={(answer) => send(answer).then(onDecided)}
      onClose={onClose}
    >
      <Copy variant="strong">{applicantName}</Copy>
      <Facts
        facts={[
          ['paper-plane-outline', t(`console.decision.goes.${way}`, { to: email ?? unbrokenPhone(phone) })],
          ['language-outline', !sameLanguage && t(`console.decision.language.${locale}`)],
        ]}
      />
    </DecisionSheet>
  );
}
