import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatePanel } from '@/components/StatePanel';
import { Steps } from '@/components/Steps';
import { useShowOnMap } from '@/hooks/map/useMapFocus';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';

export function OfficeSentScreen({ navigation, route }: ScreenProps<'OfficeSent'>): ReactElement {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  return (
    <Screen title={t('offices.add')}>
      <StatePanel
        icon="checkmark"
        tone="good"
        title={t('offices.sent.title')}
        text={t('offices.sent.text')}
      />
      <Card title={t('requests.sent.next')}>
        <Steps steps={[t('offices.sent.pending'), t('offices.sent.check'), t('offices.sent.publish')]} />
      </Card>
      <Button label={t('map.showOnMap')} onPress={() => showOnMap(route.params)} />
      <Button
        look="secondary"
        label={t('requests.mine.title')}
        onPress={() => navigation.replace('MyRequests')}
      />
    </Screen>
  );
}
