import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Notice } from '@/components/Notice';
import { StatePanel } from '@/components/StatePanel';
import { POSTS_FOR_GUESTS } from '@/domain/training/news';
import type { Posts } from '@/hooks/training/usePosts';

interface FeedEndProps {
  posts: Posts;
}

/** Says why the feed stops where it does. */
export function FeedEnd({
  posts: { data, locked, hasMore, status, retry },
}: FeedEndProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (locked) {
    return (
      <StatePanel
        icon="lock-closed-outline"
        title={t('training.feed.locked.title')}
        text={t('training.feed.locked.text', { most: POSTS_FOR_GUESTS })}
      >
        <Button label={t('common.signIn')} onPress={() => navigate('SignIn')} />
      </StatePanel>
    );
  }
  if (hasMore && status === 'offline') {
    return (
      <Notice
        icon="cloud-offline-outline"
        text={t('training.feed.olderOffline')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (hasMore || !data?.length) return null;
  return (
    <Copy variant="caption" color="textSecondary" centered>
      {t('training.feed.readOnly')}
    </Copy>
  );
}
