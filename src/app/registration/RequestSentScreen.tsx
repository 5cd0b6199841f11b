import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatePanel } from '@/components/StatePanel';
import { Steps } from '@/components/Steps';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';

export function RequestSentScreen({ navigation, route }: ScreenProps<'RequestSent'>): ReactElement {
  const { t } = useTranslation();
  const { kind } = route.params;
  const openMyRequests = (): void => {
    navigation.popToTop();
    navigation.navigate('MyRequests');
  };
  return (
    <Screen title={t(`common.requestKind.${kind}`)} onBack={navigation.popToTop}>
      <StatePanel
        icon="checkmark"
        tone="good"
        title={t('requests.sent.title')}
        text={t('requests.sent.text')}
      />
      <Card title={t('requests.sent.next')}>
        <Steps
          steps={[t('requests.sent.check'), t(`requests.sent.act.${kind}`), t('requests.sent.follow')]}
        />
      </Card>
      <Button label={t('requests.mine.title')} onPress={openMyRequests} />
      <Button look="secondary" label={t('common.done')} onPress={navigation.popToTop} />
    </Screen>
  );
}
