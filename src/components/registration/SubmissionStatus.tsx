import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Receipt } from '@/domain/submissions';
import type { Tone } from '@/styles/theme';

import { StatusPill } from '../StatusPill';

interface SubmissionStatusProps {
  status: Receipt['status'];
}

const TONES: Record<Receipt['status'], Tone> = {
  pending: 'waiting',
  processed: 'good',
  approved: 'good',
  rejected: 'bad',
  withdrawn: 'quiet',
};

export function SubmissionStatus({ status }: SubmissionStatusProps): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`requests.status.${status}`)} tone={TONES[status]} />;
}
