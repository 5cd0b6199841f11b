import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import type { RequestVerdict } from '@/domain/console/contracts';
import type { Answer } from '@/domain/console/decision';
import { call } from '@/services/call';

export function useRequestDecision(id: string, verdict: RequestVerdict): (answer: Answer) => Promise<void> {
  const { t } = useTranslation();
  return async (answer) => {
    const { delivery } = await call('decideRequest', { id, verdict, ...answer });
    if (delivery === 'failed') showToast(t('console.decision.undelivered'), 'error');
    else showToast(t(`console.decision.done.${verdict}`));
  };
}
