import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ConsentText } from '@/components/ConsentText';

import { Screen } from '../shell/Screen';

export function ConsentTextScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('consent.title')} offlineText={null}>
      <Card>
        <ConsentText />
      </Card>
    </Screen>
  );
}
