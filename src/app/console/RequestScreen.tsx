import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Awaiting } from '@/components/Awaiting';
import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import { useRequest } from '@/hooks/console/useRequest';
import { useLocale } from '@/hooks/useLocale';
import { formatMoment } from '@/utils/dates';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { AgentsOnly } from './AgentsOnly';
import { RequestDetails } from './RequestDetails';

export function RequestScreen({ route, navigation }: ScreenProps<'Request'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const live = useRequest(route.params.id);
  const request = live.data;
  return (
    <Screen
      title={t('console.request.title')}
      subtitle={request ? formatMoment(request.createdAt, locale) : undefined}
      layout={request ? 'bare' : 'cards'}
    >
      <AgentsOnly>
        {request === undefined && <Awaiting live={live} />}
        {request === null && (
          <StatePanel
            icon="document-outline"
            title={t('console.request.gone.title')}
            text={t('console.request.gone.text')}
          >
            <Button look="secondary" label={t('common.close')} onPress={navigation.goBack} />
          </StatePanel>
        )}
        {request && <RequestDetails request={request} />}
      </AgentsOnly>
    </Screen>
  );
}
