import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chips } from '@/components/Chips';
import { FieldFrame } from '@/components/FieldFrame';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { checkInput } from '@/domain/checkInput';
import type { CentreType } from '@/domain/map/centre';
import { formatPoint, type Point } from '@/domain/map/point';
import { addressSchema } from '@/domain/offices/contracts';
import type { PlaceValues } from '@/hooks/offices/useOfficeForm';
import type { Form } from '@/hooks/useForm';

import { PinSheet } from './PinSheet';

interface PlaceFieldsProps {
  form: Pick<Form<PlaceValues>, 'values' | 'field' | 'set' | 'focus' | 'submit'>;
  types: readonly CentreType[];
  onPin?: (pin: Point, earlier: Point | null) => void;
  /** The rest of the form. Its button takes this `submit`, which first asks for a pin that is missing. */
  children: (submit: () => void) => ReactNode;
}

/** Name, type, address and pin: what a suggested office and support's editor share. */
export function PlaceFields({ form, types, onPin, children }: PlaceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { name, type, address, pin } = form.values;
  const [placing, setPlacing] = useState(false);
  const [earlier, setEarlier] = useState(pin);

  const place = (): void => {
    // Submitting a form that is not complete sends nothing, and marks what is missing.
    if (checkInput(addressSchema, { address }).faults) return form.submit();
    Keyboard.dismiss();
    setPlacing(true);
  };
  const confirm = (point: Point): void => {
    form.set('pin', point);
    onPin?.(point, earlier);
    setEarlier(point);
    setPlacing(false);
  };
  const changeAddress = (text: string): void => {
    if (pin) form.set('pin', null);
    form.set('address', text);
  };

  return (
    <>
      <TextField
        label={t('offices.form.name')}
        {...form.field('name')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focus('address')}
      />
      <FieldFrame label={t('offices.form.type')}>
        <Chips
          label={t('offices.form.type')}
          options={types.map((value) => ({ value, label: t(`map.type.${value}`) }))}
          selected={type}
          onSelect={(value) => form.set('type', value)}
        />
      </FieldFrame>
      <TextField
        label={t('offices.form.address')}
        hint={t('offices.form.addressHint')}
        {...form.field('address')}
        onChangeText={changeAddress}
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={place}
      />
      <SelectField
        label={t('offices.form.pin')}
        value={pin ? formatPoint(pin) : t('offices.form.noPin')}
        hint={pin ? t('offices.form.pinConfirmed') : undefined}
        error={pin ? undefined : form.field('pin').error}
        onPress={place}
      />
      {children(pin || !name.trim() ? form.submit : place)}
      {placing && (
        <PinSheet
          address={address}
          type={type}
          confirmed={pin}
          earlier={earlier}
          onConfirm={confirm}
          onClose={() => setPlacing(false)}
        />
      )}
    </>
  );
}
