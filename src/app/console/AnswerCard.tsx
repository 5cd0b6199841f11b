import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unbrokenPhone } from '@/components/accounts/unbrokenPhone';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { Quote } from '@/components/Quote';
import type { RequestPeople } from '@/domain/console/contracts';
import type { QueuedRequest } from '@/domain/console/delivery';
import { useLocale } from '@/hooks/useLocale';
import { formatMoment } from '@/utils/dates';

import { DeliveryNotice } from './DeliveryNotice';

interface AnswerCardProps {
  request: QueuedRequest;
  decision: RequestPeople['decision'] | undefined;
}

export function AnswerCard({ request, decision }: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { note, link, delivery, submittedBy, phone, erasedAt } = request;
  const name = decision?.agent?.fullName ?? t('console.formerAgent');
  const unsent = t(`console.decision.goes.${submittedBy ? 'app' : 'nowhere'}`, { to: unbrokenPhone(phone) });
  return (
    <Card title={t('console.request.answer')}>
      <Facts
        facts={[
          ['person-outline', decision && t('console.request.decidedBy', { name })],
          ['time-outline', decision && formatMoment(decision.at, locale)],
          ['paper-plane-outline', !delivery && !erasedAt && unsent],
        ]}
      />
      {link ? <Quote caption={t('console.decision.link')} text={link} /> : null}
      {note ? <Quote caption={t('requests.mine.note')} text={note} /> : null}
      <DeliveryNotice request={request} />
    </Card>
  );
}
