import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { LiveList } from '@/components/LiveList';
import { StatePanel } from '@/components/StatePanel';
import { PostCard } from '@/components/training/PostCard';
import { usePostDeletion } from '@/hooks/training/usePostDeletion';
import { usePosts } from '@/hooks/training/usePosts';
import { useHandOff } from '@/hooks/useHandOff';
import { useLocale } from '@/hooks/useLocale';

export function NewsPane(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const locale = useLocale();
  const { open } = useHandOff();
  const posts = usePosts();
  const deletion = usePostDeletion();
  return (
    <LiveList
      live={posts}
      header={
        <Button
          icon="create-outline"
          label={t('training.news.write')}
          onPress={() => navigate('PostEditor', {})}
        />
      }
      renderItem={(post) => (
        <PostCard post={post} locale={locale} onOpen={open}>
          <ButtonRow>
            <Button
              compact
              look="caution"
              label={t('common.delete')}
              busy={deletion.busyWith?.id === post.id}
              onPress={() => deletion.run(post)}
            />
            <Button
              compact
              look="secondary"
              label={t('common.edit')}
              onPress={() => navigate('PostEditor', { post })}
            />
          </ButtonRow>
        </PostCard>
      )}
      empty={
        <StatePanel
          icon="newspaper-outline"
          title={t('training.news.empty.title')}
          text={t('training.news.empty.text')}
        />
      }
    />
  );
}
