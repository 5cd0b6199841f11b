import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

export function AskSupportButton(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      look="secondary"
      icon="chatbubbles-outline"
      label={t('training.ask')}
      onPress={() => navigate('SupportChat')}
    />
  );
}
