import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';

import { PhoneField } from '@/components/PhoneField';
import { TownSuggestions } from '@/components/registration/TownSuggestions';
import { SelectField } from '@/components/SelectField';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { countryName } from '@/domain/countries';
import type { Applicant } from '@/domain/requests/request';
import type { ApplicantForm } from '@/hooks/requests/useApplicantForm';
import { useLocale } from '@/hooks/useLocale';

import { CountryPicker } from './CountryPicker';
import { DraftNotice } from './DraftNotice';
import { SubmitBlock } from './SubmitBlock';

interface ApplicantFieldsProps {
  form: ApplicantForm;
  /** Left out where the server sets the sponsor. */
  asksSponsor?: boolean;
}

/** The whole registration form, from the name to Submit. */
export function ApplicantFields({ form, asksSponsor }: ApplicantFieldsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [picking, setPicking] = useState(false);
  const { country, city } = form.values;

  const field = (
    name: keyof Applicant,
    autofill: TextInputProps['autoComplete'],
    next?: keyof Applicant,
  ): TextFieldProps & { value: string } => ({
    ...form.field(name),
    label: t(`requests.form.${name}`),
    // The phone would offer the partner's own details for their candidate.
    autoComplete: form.kind === 'firstLine' ? 'off' : autofill,
    autoCorrect: false,
    enterKeyHint: next ? 'next' : 'done',
    submitBehavior: next ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => next && form.focus(next),
  });

  return (
    <>
      <DraftNotice form={form} />
      <TextField {...field('applicantName', 'name', 'phone')} autoCapitalize="words" />
      <PhoneField {...field('phone', 'tel', 'email')} country={country} />
      <TextField
        {...field('email', 'email', 'city')}
        inputMode="email"
        autoCapitalize="none"
        hint={t(`requests.form.emailHint.${form.kind}`)}
      />
      <SelectField
        label={t('requests.form.country')}
        value={countryName(country, locale)}
        error={form.field('country').error}
        onPress={() => setPicking(true)}
      />
      <TextField
        {...field(
          'city',
          Platform.select({ android: 'postal-address-locality' }),
          asksSponsor ? 'sponsorPartnerId' : undefined,
        )}
        textContentType={form.kind === 'firstLine' ? 'none' : 'addressCity'}
        autoCapitalize="words"
      />
      <TownSuggestions
        typed={city}
        country={country}
        locale={locale}
        onPick={(town) => form.set('city', town)}
      />
      {asksSponsor && (
        <TextField
          {...field('sponsorPartnerId', 'off')}
          autoCapitalize="characters"
          hint={t('requests.form.sponsorHint')}
        />
      )}
      <SubmitBlock form={form} purpose={form.kind} />
      {picking && (
        <CountryPicker
          selected={country}
          onPick={(code) => form.set('country', code)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
