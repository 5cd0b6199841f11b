import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/accounts/Intro';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { useAccountDeletion } from '@/hooks/accounts/useLeaving';
import { useSession } from '@/hooks/useSession';

import { Screen } from '../shell/Screen';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'accounts.deletion' });
  const { user } = useSession();
  const deletion = useAccountDeletion();
  return (
    <Screen title={t('title')}>
      <Intro icon="trash-outline" tone="bad" title={t('heading')} text={t('text')} />
      <Card title={t('goes')}>
        <Facts
          facts={[
            ['person-outline', user && t('profile')],
            ['documents-outline', t('requests')],
            ['chatbubble-outline', t('supportChat')],
            ['people-outline', user && t('team')],
            ['chatbubbles-outline', user && t('businessChats')],
            ['shield-checkmark-outline', t('consents')],
            ['phone-portrait-outline', t('device')],
          ]}
        />
      </Card>
      <Card title={t('stays')}>
        <Facts
          facts={[
            ['business-outline', t('company')],
            ['person-add-outline', user && t('forOthers')],
            ['location-outline', t('centres')],
          ]}
        />
      </Card>
      <Button look="destroy" label={t('entry')} busy={deletion.busy} onPress={deletion.run} />
    </Screen>
  );
}
