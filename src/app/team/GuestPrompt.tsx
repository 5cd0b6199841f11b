import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StatePanel } from '@/components/StatePanel';

const TOOLS = [
  { tool: 'invite', icon: 'link-outline', tone: 'brand' },
  { tool: 'firstLine', icon: 'person-add-outline', tone: 'good' },
  { tool: 'chats', icon: 'chatbubbles-outline', tone: 'info' },
] as const;

export function GuestPrompt(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <StatePanel icon="people-outline" title={t('team.guest.title')} text={t('team.guest.text')}>
        <Button label={t('common.signIn')} onPress={() => navigate('SignIn')} />
      </StatePanel>
      <Card flush>
        {TOOLS.map(({ tool, ...look }, index) => (
          <ListRow
            key={tool}
            {...look}
            divided={index > 0}
            title={t(`team.tabs.${tool}`)}
            subtitle={t(`team.guest.${tool}`)}
          />
        ))}
      </Card>
      <Button
        compact
        look="plain"
        label={t('requests.invited.title')}
        onPress={() => navigate('InvitationCode')}
      />
    </>
  );
}
