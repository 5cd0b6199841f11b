import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { nameSchema, profileSchema } from '@/domain/accounts/contracts';
import type { User } from '@/domain/user';
import { saveProfile } from '@/services/accounts/profile';

import { type DraftedForm, useDraftedForm } from '../useDraftedForm';
import { type Form, useForm } from '../useForm';

export function useNameForm(user: User): Form<{ fullName: string }> {
  return useForm({
    initial: { fullName: '' },
    schema: nameSchema,
    send: (name) => saveProfile(user.id, name),
  });
}

export function useProfileForm(
  user: User,
  onSaved: () => void,
): DraftedForm<Record<'fullName' | 'email' | 'partnerId', string>> {
  const { t } = useTranslation();
  return useDraftedForm('profile', {
    initial: { fullName: user.fullName, email: user.email ?? '', partnerId: user.partnerId ?? '' },
    schema: profileSchema,
    send: async (profile) => {
      await saveProfile(user.id, profile);
      showToast(t('accounts.edit.saved'));
      onSaved();
    },
  });
}
