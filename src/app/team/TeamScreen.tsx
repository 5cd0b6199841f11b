import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TopTabs } from '@/components/TopTabs';
import { useGlance } from '@/hooks/useGlance';
import { useSession } from '@/hooks/useSession';

import { ChatsPane } from '../businessChats/ChatsPane';
import { Screen } from '../shell/Screen';
import { FirstLinePane } from './FirstLinePane';
import { GuestPrompt } from './GuestPrompt';
import { InvitePane } from './InvitePane';

const PANES = ['invite', 'firstLine', 'chats'] as const;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const { teamUnread } = useGlance();
  const [pane, setPane] = useState<(typeof PANES)[number]>('invite');

  if (!user) {
    return (
      <Screen title={t('team.title')} tab>
        <GuestPrompt />
      </Screen>
    );
  }
  const tabs = PANES.map((value) => ({
    value,
    label: t(`team.tabs.${value}`),
    count: value === 'chats' ? teamUnread : 0,
  }));
  return (
    <Screen key={user.id} title={t('team.title')} tab layout="bare">
      <TopTabs tabs={tabs} selected={pane} onSelect={setPane} />
      {pane === 'invite' && <InvitePane user={user} />}
      {pane === 'firstLine' && <FirstLinePane uid={user.id} />}
      {pane === 'chats' && <ChatsPane />}
    </Screen>
  );
}
