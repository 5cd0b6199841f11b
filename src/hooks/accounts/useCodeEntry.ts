import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, readCode } from '@/domain/accounts/signInCode';
import { reasonOf } from '@/domain/refusals';
import { failureText } from '@/i18n/failureText';
import { signInWithCode } from '@/services/accounts/signIn';

import { useOnline } from '../useNetwork';

interface CodeEntry {
  code: string;
  complete: boolean;
  busy: boolean;
  error: string | undefined;
  /** Takes typed, pasted or autofilled text. A whole code is sent at once. */
  type: (text: string) => void;
  submit: () => void;
}

export function useCodeEntry(phone: string): CodeEntry {
  const { t } = useTranslation();
  const online = useOnline();
  const [key] = useState(randomUUID);
  const [code, setCode] = useState('');
  // Autofill can report one code twice before a render, which would cost two tries.
  const checking = useRef(false);
  const check = useMutation({
    mutationFn: (whole: string) => signInWithCode({ phone, code: whole, key }),
    // After an outage the code stays, ready for another try.
    onError: (error) => reasonOf(error) && setCode(''),
    onSettled: () => {
      checking.current = false;
    },
  });

  const enter = (digits: string): void => {
    if (checking.current) return;
    setCode(digits);
    if (digits.length < CODE_LENGTH) return check.reset();
    checking.current = true;
    check.mutate(digits);
  };

  return {
    code,
    complete: code.length === CODE_LENGTH,
    busy: check.isPending,
    error: check.error ? failureText(check.error, online, t) : undefined,
    type: (text) => enter(readCode(text, code)),
    submit: () => enter(code),
  };
}
