import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import { PostCard } from '@/components/training/PostCard';
import { useProjects } from '@/hooks/training/useProjects';
import { useHandOff } from '@/hooks/useHandOff';
import { useLocale } from '@/hooks/useLocale';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { AskSupportButton } from './AskSupportButton';

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { open } = useHandOff();
  const project = useProjects().find(({ id }) => id === route.params.id);
  return (
    <Screen title={t('home.onlyInApp')}>
      {project ? (
        <>
          <PostCard whole post={project} locale={locale} onOpen={open} />
          <AskSupportButton />
        </>
      ) : (
        <StatePanel
          icon="rocket-outline"
          title={t('training.projectGone.title')}
          text={t('training.projectGone.text')}
        >
          <Button
            label={t('training.projectGone.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Training' })}
          />
        </StatePanel>
      )}
    </Screen>
  );
}
