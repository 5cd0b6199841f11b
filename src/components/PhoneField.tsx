import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone, readPhone } from '@/domain/phone';

import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

interface PhoneFieldProps extends TextFieldProps {
  value: string;
  /** Where a number with no country code is taken to be. */
  country?: string;
}

/** Leaves the typing alone, and shows below it the number that was understood. */
export function PhoneField({ country, hint, ...field }: PhoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const understood = field.value ? readPhone(field.value, country).value : undefined;
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      {...field}
      hint={
        understood
          ? t('common.phoneReadAs', { phone: formatPhone(understood) })
          : (hint ?? t('common.phoneHint'))
      }
      trailing={
        understood && !field.error ? <Icon name="checkmark-circle" size={20} color="success" /> : null
      }
    />
  );
}
