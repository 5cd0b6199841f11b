import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Locale } from '@/domain/locale';
import type { Receipt } from '@/domain/submissions';
import { formatMoment } from '@/utils/dates';

import { Button } from '../Button';
import { Card } from '../Card';
import { Facts } from '../Facts';
import { Quote } from '../Quote';
import { SubmissionStatus } from './SubmissionStatus';

interface SubmissionCardProps extends ComponentProps<typeof Facts> {
  title: string;
  submission: { status: Receipt['status']; note: string | null; createdAt: number; erasedAt: number | null };
  locale: Locale;
  withdrawing: boolean;
  onWithdraw: () => void;
  children?: ReactNode;
}

/** A request or an office in My Requests. */
export function SubmissionCard(props: SubmissionCardProps): ReactElement {
  const { title, facts, submission, locale, withdrawing, onWithdraw, children } = props;
  const { status, note, createdAt, erasedAt } = submission;
  const { t } = useTranslation();
  const shown: typeof facts = erasedAt ? [['eye-off-outline', t('requests.mine.erased')]] : facts;
  return (
    <Card title={title} aside={<SubmissionStatus status={status} />}>
      <Facts facts={[...shown, ['time-outline', formatMoment(createdAt, locale)]]} />
      {note ? <Quote caption={t('requests.mine.note')} text={note} /> : null}
      {children}
      {status === 'pending' && (
        <Button
          compact
          look="caution"
          label={t('requests.mine.withdraw')}
          busy={withdrawing}
          onPress={onWithdraw}
        />
      )}
    </Card>
  );
}
