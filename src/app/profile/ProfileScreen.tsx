import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/accounts/AccountCard';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { appVersion } from '@/config/settings';
import { useSignOut } from '@/hooks/accounts/useLeaving';
import { useSession } from '@/hooks/useSession';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { GuestCard } from './GuestCard';
import { LanguageCard } from './LanguageCard';

export function ProfileScreen({ navigation: { navigate } }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();
  const edit = (): void => navigate('EditProfile');
  return (
    <Screen tab title={t('common.tabs.Profile')}>
      {user?.fullName === '' && (
        <Notice
          text={t('accounts.profile.addName.text')}
          action={{ label: t('accounts.profile.addName.action'), onPress: edit }}
        />
      )}
      {user ? <AccountCard user={user} onEdit={edit} /> : <GuestCard />}
      {user?.role === 'support' && (
        <Card flush>
          <ListRow
            icon="headset-outline"
            tone="accent"
            title={t('accounts.profile.console.title')}
            subtitle={t('accounts.profile.console.text')}
            onPress={() => navigate('Console')}
          />
        </Card>
      )}
      <Card flush>
        <ListRow
          icon="documents-outline"
          title={t('requests.mine.title')}
          subtitle={t('accounts.profile.requests')}
          onPress={() => navigate('MyRequests')}
        />
        <ListRow
          divided
          icon="shield-checkmark-outline"
          tone="good"
          title={t('consent.title')}
          subtitle={t('accounts.profile.consent')}
          onPress={() => navigate('Consent')}
        />
      </Card>
      <SectionTitle>{t('common.language')}</SectionTitle>
      <LanguageCard />
      <Card flush>
        <ListRow
          icon="information-circle-outline"
          tone="info"
          title={t('accounts.about.title')}
          subtitle={t('accounts.about.version', { version: appVersion })}
          onPress={() => navigate('About')}
        />
        <ListRow
          divided
          icon="trash-outline"
          tone="bad"
          title={t('accounts.deletion.entry')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
      {user && (
        <Button
          look="caution"
          icon="log-out-outline"
          label={t('accounts.signOut.action')}
          busy={signOut.busy}
          onPress={signOut.run}
        />
      )}
    </Screen>
  );
}
