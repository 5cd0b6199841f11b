import { useTranslation } from 'react-i18next';

import { call } from '@/services/call';

import { type Action, useAction } from '../useAction';
import { recountWaiting } from './useWaiting';

export function useMarkingTold(): Action<string> {
  const { t } = useTranslation();
  return useAction((id: string) => call('markAnswerTold', { id }), {
    question: () => ({
      title: t('console.delivery.toldQuestion.title'),
      text: t('console.delivery.toldQuestion.text'),
      action: t('console.delivery.toldQuestion.action'),
    }),
    onDone: recountWaiting,
  });
}
