import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/useSession';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { GuestCard } from './GuestCard';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  // A slow save may end after the person has gone back by themselves.
  const close = (): void => void (navigation.isFocused() && navigation.goBack());
  return (
    <Screen
      layout={user ? 'form' : 'cards'}
      title={t('accounts.profile.edit')}
      offlineText={t('accounts.edit.offline')}
    >
      {user ? <ProfileForm user={user} onSaved={close} /> : <GuestCard />}
    </Screen>
  );
}
