import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveList } from '@/components/LiveList';
import { SectionTitle } from '@/components/SectionTitle';
import { StatePanel } from '@/components/StatePanel';
import { PostCard } from '@/components/training/PostCard';
import { ResourceCard } from '@/components/training/ResourceCard';
import { TRAINING_KEYS } from '@/domain/links';
import { useNewsVisit } from '@/hooks/training/useNewsVisit';
import { usePosts } from '@/hooks/training/usePosts';
import { useHandOff } from '@/hooks/useHandOff';
import { useLinks } from '@/hooks/useLinks';
import { useLocale } from '@/hooks/useLocale';

import { Screen } from '../shell/Screen';
import { AskSupportButton } from './AskSupportButton';
import { FeedEnd } from './FeedEnd';

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const links = useLinks();
  const { open } = useHandOff();
  const posts = usePosts();
  const seenBefore = useNewsVisit();
  return (
    <Screen title={t('common.tabs.Training')} tab layout="bare">
      <LiveList
        live={posts}
        header={
          <>
            {TRAINING_KEYS.map((key) => (
              <ResourceCard
                key={key}
                resource={key}
                label={links.getLabel(key)}
                onPress={() => open(links.getValue(key))}
              />
            ))}
            <AskSupportButton />
            <SectionTitle>{t('training.feed.title')}</SectionTitle>
          </>
        }
        renderItem={(post) => (
          <PostCard post={post} locale={locale} unseen={post.sentAt > seenBefore} onOpen={open} />
        )}
        empty={
          <StatePanel
            icon="newspaper-outline"
            title={t('training.feed.empty.title')}
            text={t('training.feed.empty.text')}
          />
        }
        footer={<FeedEnd posts={posts} />}
      />
    </Screen>
  );
}
