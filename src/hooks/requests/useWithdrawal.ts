import { useTranslation } from 'react-i18next';

import type { SubmissionCollection } from '@/domain/submissions';
import { withdrawSubmission } from '@/services/submissions';

import { type Action, useAction } from '../useAction';

/** Asks, then withdraws the pending request or office with the given id. */
export function useWithdrawal(collection: SubmissionCollection): Action<string> {
  const { t } = useTranslation();
  return useAction((id: string) => withdrawSubmission(collection, id), {
    question: () => ({
      title: t('requests.mine.withdrawQuestion.title'),
      text: t('requests.mine.withdrawQuestion.text'),
      action: t('requests.mine.withdraw'),
      destructive: true,
    }),
    done: t('requests.mine.withdrawn'),
  });
}
