import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signInPhoneSchema } from '@/domain/accounts/contracts';
import { CONSENT_VERSION } from '@/domain/consent/consent';
import { sendCode } from '@/services/accounts/signIn';

import { type Action, useAction } from '../useAction';
import { type Form, useForm } from '../useForm';
import { useLocale } from '../useLocale';
import { type ConsentTick, useConsentTick } from '../useSubmissionForm';

export interface AwaitedCode {
  phone: string;
  resendAt: number;
}

export interface PhoneStep {
  form: Form<{ phone: string }>;
  consent: ConsentTick;
  /** Null until a code is on its way. */
  awaited: AwaitedCode | null;
  resend: Action<string>;
  changeNumber: () => void;
}

export function usePhoneStep(): PhoneStep {
  const { t } = useTranslation();
  const locale = useLocale();
  const consent = useConsentTick();
  const [awaited, setAwaited] = useState<AwaitedCode | null>(null);

  const send = async (phone: string): Promise<void> => {
    const resendAt = await sendCode({
      phone,
      consent: consent.checked,
      consentVersion: CONSENT_VERSION,
      locale,
    });
    setAwaited({ phone, resendAt });
  };
  const form = useForm({
    initial: { phone: '' },
    schema: signInPhoneSchema,
    send: ({ phone }) => send(phone),
  });
  const resend = useAction(send, { done: t('accounts.signIn.code.resent') });
  return { form, consent, awaited, resend, changeNumber: () => setAwaited(null) };
}
