import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatePanel } from '@/components/StatePanel';
import { usePersonRequests } from '@/hooks/console/usePersonRequests';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { AgentsOnly } from './AgentsOnly';
import { RequestList } from './RequestList';

export function PersonRequestsScreen({ route }: ScreenProps<'PersonRequests'>): ReactElement {
  const { t } = useTranslation();
  const { uid, name } = route.params;
  const requests = usePersonRequests(uid);
  return (
    <Screen title={t('console.person.title')} subtitle={name} layout="bare">
      <AgentsOnly>
        <RequestList
          live={requests}
          empty={
            <StatePanel
              icon="documents-outline"
              title={t('console.person.empty.title')}
              text={t('console.person.empty.text')}
            />
          }
        />
      </AgentsOnly>
    </Screen>
  );
}
