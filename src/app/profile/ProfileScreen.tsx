import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { LanguageCard } from './LanguageCard';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.tabs.Profile')}>
      <Card flush>
        <ListRow
          icon="documents-outline"
          title={t('requests.mine.title')}
          onPress={() => navigation.navigate('MyRequests')}
        />
      </Card>
      <SectionTitle>{t('common.language')}</SectionTitle>
      <LanguageCard />
    </Screen>
  );
}
