import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StatePanel } from '@/components/StatePanel';
import { OWN_REQUEST_KINDS } from '@/domain/requests/request';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';

const LOOKS = {
  register: { icon: 'create-outline', tone: 'good' },
  selfLink: { icon: 'link-outline', tone: 'info' },
} as const;

export function RegistrationScreen({ navigation }: ScreenProps<'Registration'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('requests.registration')}>
      <View>
        <StatePanel
          icon="person-add-outline"
          title={t('requests.intro.title')}
          text={t('requests.intro.text')}
        />
      </View>
      {OWN_REQUEST_KINDS.map((kind) => (
        <Card key={kind} flush>
          <ListRow
            {...LOOKS[kind]}
            title={t(`requests.choice.${kind}.title`)}
            subtitle={t(`requests.choice.${kind}.text`)}
            onPress={() => navigation.navigate('RequestForm', { kind })}
          />
        </Card>
      ))}
      <Card flush>
        <ListRow
          icon="ticket-outline"
          tone="accent"
          title={t('requests.invited.title')}
          subtitle={t('requests.invited.text')}
          onPress={() => navigation.navigate('InvitationCode')}
        />
      </Card>
      <Button
        look="plain"
        label={t('requests.mine.title')}
        onPress={() => navigation.navigate('MyRequests')}
      />
    </Screen>
  );
}
