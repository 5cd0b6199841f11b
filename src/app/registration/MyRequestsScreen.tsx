import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { LiveList } from '@/components/LiveList';
import { StatePanel } from '@/components/StatePanel';
import { useOwnRequests } from '@/hooks/requests/useOwnRequests';

import { OwnOfficeCard } from '../offices/OwnOfficeCard';
import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { OwnRequestCard } from './OwnRequestCard';

export function MyRequestsScreen({ navigation }: ScreenProps<'MyRequests'>): ReactElement {
  const { t } = useTranslation();
  const requests = useOwnRequests();
  return (
    <Screen title={t('requests.mine.title')} layout="bare">
      <LiveList
        live={requests}
        renderItem={(item) =>
          'kind' in item ? <OwnRequestCard request={item} /> : <OwnOfficeCard office={item} />
        }
        empty={
          <StatePanel
            icon="documents-outline"
            title={t('requests.mine.empty.title')}
            text={t('requests.mine.empty.text')}
          >
            <Button label={t('requests.mine.start')} onPress={() => navigation.popTo('Registration')} />
          </StatePanel>
        }
      />
    </Screen>
  );
}
