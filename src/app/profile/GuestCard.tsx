import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/accounts/Intro';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card>
      <Intro
        icon="person-outline"
        title={t('accounts.profile.guest.title')}
        text={t('accounts.profile.guest.text')}
      />
      <Button label={t('common.signIn')} onPress={() => navigate('SignIn')} />
    </Card>
  );
}
