import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { unbrokenPhone } from '@/components/accounts/unbrokenPhone';
import { showToast } from '@/components/Toasts';
import { useAsk } from '@/contexts/QuestionContext';
import { eraseByPhoneSchema, type ErasurePreview } from '@/domain/console/contracts';
import { formatPhone } from '@/domain/phone';
import { call } from '@/services/call';

import { type Form, useForm } from '../useForm';
import { recountWaiting } from './useWaiting';

function describePreview({ accountName, applicantNames, guestCount }: ErasurePreview, t: TFunction): string {
  const lines: string[] = [];
  if (accountName) lines.push(t('console.erase.question.account', { name: accountName }));
  if (applicantNames.length > 0)
    lines.push(t('console.erase.question.requests', { names: applicantNames.join(', ') }));
  if (guestCount > 0) lines.push(t('console.erase.question.guests', { guestCount }));
  if (lines.length === 0) lines.push(t('console.erase.question.noMatch'));
  return `${lines.join('\n')}\n\n${t('console.erase.question.text')}`;
}

export function useErasureForm(knownPhone: string, onErased: () => void): Form<{ phone: string }> {
  const { t } = useTranslation();
  const ask = useAsk();
  return useForm({
    initial: { phone: formatPhone(knownPhone) },
    schema: eraseByPhoneSchema,
    send: async (input: { phone: string }) => {
      const phone = unbrokenPhone(input.phone);
      const preview = await call('previewErasure', input);
      const agreed = await ask({
        title: t('console.erase.question.title', { phone }),
        text: describePreview(preview, t),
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
