import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { FieldFrame } from '@/components/FieldFrame';
import { TextField } from '@/components/TextField';
import { useInvitationOptionsForm } from '@/hooks/team/useInvitations';

import type { ScreenProps } from '../routes';
import { FormFailure } from '../shell/FormFailure';
import { Screen } from '../shell/Screen';

const CHOICES = { maxUses: [1, 5, 20, 50, 100, 500], days: [1, 7, 30, 90, 365] };

/** A screen and not a sheet: iOS drops a share sheet that opens while a modal is closing. */
export function InvitationOptionsScreen({ navigation }: ScreenProps<'InvitationOptions'>): ReactElement {
  const { t } = useTranslation();
  const form = useInvitationOptionsForm(() => navigation.isFocused() && navigation.goBack());
  const choice = (name: keyof typeof CHOICES, labelOf: (value: number) => string): ReactElement => (
    <FieldFrame label={t(`team.options.${name}`)}>
      <Chips
        label={t(`team.options.${name}`)}
        options={CHOICES[name].map((value) => ({ value, label: labelOf(value) }))}
        selected={form.values[name]}
        onSelect={(value) => form.set(name, value)}
      />
    </FieldFrame>
  );
  return (
    <Screen title={t('team.options.title')} layout="form">
      <TextField
        {...form.field('label')}
        label={t('team.options.label')}
        hint={t('team.options.labelHint')}
        enterKeyHint="done"
      />
      {choice('maxUses', String)}
      {choice('days', (count) => t('consent.days', { count }))}
      <FormFailure failure={form.failure} />
      <Button
        icon="share-social-outline"
        label={t('team.options.create')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Screen>
  );
}
