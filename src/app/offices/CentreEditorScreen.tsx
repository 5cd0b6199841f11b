import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PhoneField } from '@/components/PhoneField';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { countryName } from '@/domain/countries';
import { CENTRE_TYPES } from '@/domain/map/centre';
import type { Point } from '@/domain/map/point';
import { countryAt } from '@/domain/map/towns';
import { useCentreEditor } from '@/hooks/offices/useCentreEditor';
import { useLocale } from '@/hooks/useLocale';

import { CountryPicker } from '../registration/CountryPicker';
import { DraftNotice } from '../registration/DraftNotice';
import type { ScreenProps } from '../routes';
import { FormFailure } from '../shell/FormFailure';
import { Screen } from '../shell/Screen';
import { PlaceFields } from './PlaceFields';

export function CentreEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'CentreEditor'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [picking, setPicking] = useState(false);
  const { form, removal } = useCentreEditor(params, () => navigation.isFocused() && navigation.goBack());
  const { countryCode } = form.values;

  // A pin that only moves within a country leaves alone a country that was chosen by hand.
  const followPin = (pin: Point, earlier: Point | null): void => {
    if (!earlier || countryAt(earlier) !== countryAt(pin)) form.set('countryCode', countryAt(pin));
  };

  return (
    <Screen title={t(`offices.editor.${params.kind}`)} layout="form" offlineText={t('requests.form.offline')}>
      <DraftNotice form={form} />
      {/* Clearing the draft remounts the fields, which discards their previous pin. */}
      <PlaceFields key={String(form.restored)} form={form} types={CENTRE_TYPES} onPin={followPin}>
        {(submit) => (
          <>
            <SelectField
              label={t('requests.form.country')}
              value={countryName(countryCode, locale)}
              error={form.field('countryCode').error}
              onPress={() => setPicking(true)}
            />
            <PhoneField
              label={t('offices.form.phone')}
              {...form.field('phone')}
              country={countryCode}
              autoComplete="off"
            />
            <TextField
              label={t('offices.form.hours')}
              hint={t('offices.form.hoursHint')}
              {...form.field('hours')}
            />
            <FormFailure failure={form.failure} />
            <Button label={t('common.save')} busy={form.busy} onPress={submit} />
          </>
        )}
      </PlaceFields>
      {params.kind === 'centre' && (
        <Button
          look="caution"
          label={t('offices.editor.remove')}
          busy={removal.busy}
          onPress={() => removal.run(params.place)}
        />
      )}
      {picking && (
        <CountryPicker
          selected={countryCode}
          onPick={(code) => form.set('countryCode', code)}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
