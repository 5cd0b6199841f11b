import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import type { InputOf } from '@/domain/callables';
import type { OfficeStatus, OfficeSubmission } from '@/domain/offices/office';
import { call } from '@/services/call';
import { watchOffice, watchOffices } from '@/services/offices/offices';
import type { Live, Paged } from '@/types/live';

import { useLive } from '../useLive';
import { usePaged } from '../usePaged';

export function useOffices(status: OfficeStatus): Paged<OfficeSubmission> {
  return usePaged(['offices', status], (count) => watchOffices({ status }, count));
}

export function useOffice(id: string): Live<OfficeSubmission | null> {
  return useLive(['office', id], watchOffice(id));
}

export function useDecideOffice(): (decision: InputOf<'decideOffice'>) => Promise<void> {
  const { t } = useTranslation();
  return async (decision) => {
    await call('decideOffice', decision);
    showToast(t(`offices.moderation.decided.${decision.verdict}`));
  };
}
