import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TopTabs } from '@/components/TopTabs';
import { countBySection } from '@/domain/console/waiting';
import { SECOND } from '@/domain/time';
import { useIsAgent } from '@/hooks/console/useIsAgent';
import { useWaiting } from '@/hooks/console/useWaiting';

import { InboxPane } from '../chat/InboxPane';
import { ModerationPane } from '../offices/ModerationPane';
import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { LinksPane } from '../training/LinksPane';
import { NewsPane } from '../training/NewsPane';
import { AgentsOnly } from './AgentsOnly';
import { QueuePane } from './QueuePane';

const SECTIONS = ['requests', 'chats', 'offices', 'news', 'links'] as const;
type Section = (typeof SECTIONS)[number];

const RECOUNT_EVERY = 15 * SECOND;

export function ConsoleScreen({ navigation }: ScreenProps<'Console'>): ReactElement {
  const { t } = useTranslation();
  const isAgent = useIsAgent();
  const waiting = useWaiting(RECOUNT_EVERY);
  const counts: Partial<Record<Section, number>> = waiting ? countBySection(waiting) : {};
  const [section, setSection] = useState<Section>('requests');
  return (
    <Screen
      title={t('home.console.title')}
      layout="bare"
      actions={
        isAgent && (
          <IconButton
            icon="person-remove-outline"
            color="onBrand"
            label={t('console.erase.title')}
            onPress={() => navigation.navigate('Erasure', {})}
          />
        )
      }
    >
      <AgentsOnly>
        <TopTabs
          tabs={SECTIONS.map((value) => ({
            value,
            label: t(`home.console.sections.${value}`),
            count: counts[value],
          }))}
          selected={section}
          onSelect={setSection}
        />
        {section === 'requests' && <QueuePane waiting={waiting} />}
        {section === 'chats' && <InboxPane />}
        {section === 'offices' && <ModerationPane />}
        {section === 'news' && <NewsPane />}
        {section === 'links' && <LinksPane />}
      </AgentsOnly>
    </Screen>
  );
}
