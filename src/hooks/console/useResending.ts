import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import type { InputOf } from '@/domain/callables';
import { call } from '@/services/call';

import { type Action, useAction } from '../useAction';
import { recountWaiting } from './useWaiting';

export function useResending(): Action<InputOf<'resendAnswer'>> {
  const { t } = useTranslation();
  return useAction((input: InputOf<'resendAnswer'>) => call('resendAnswer', input), {
    onDone: ({ delivery }) => {
      recountWaiting();
      if (delivery === 'failed') showToast(t('console.delivery.failed'), 'error');
      else showToast(t('console.delivery.sent'));
    },
  });
}
