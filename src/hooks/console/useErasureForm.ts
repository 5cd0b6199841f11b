import { useTranslation } from 'react-i18next';

import { unbrokenPhone } from '@/components/accounts/unbrokenPhone';
import { showToast } from '@/components/Toasts';
import { useAsk } from '@/contexts/QuestionContext';
import { eraseByPhoneSchema } from '@/domain/console/contracts';
import { formatPhone } from '@/domain/phone';
import { call } from '@/services/call';

import { type Form, useForm } from '../useForm';
import { recountWaiting } from './useWaiting';

export function useErasureForm(knownPhone: string, onErased: () => void): Form<{ phone: string }> {
  const { t } = useTranslation();
  const ask = useAsk();
  return useForm({
    initial: { phone: formatPhone(knownPhone) },
    schema: eraseByPhoneSchema,
    send: async (input: { phone: string }) => {
      const phone = unbrokenPhone(input.phone);
      const agreed = await ask({
        title: t('console.erase.question.title', { phone }),
        text: t('console.erase.question.text'),
        action: t('console.erase.question.action'),
        destructive: true,
      });
      if (!agreed) return;
      await call('eraseByPhone', input);
      recountWaiting();
      showToast(t('console.erase.done', { phone }));
      onErased();
    },
  });
}
