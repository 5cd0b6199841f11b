import { useTranslation } from 'react-i18next';

import type { Post } from '@/domain/training/news';
import { call } from '@/services/call';

import { type Action, useAction } from '../useAction';

export function usePostDeletion(): Action<Post> {
  const { t } = useTranslation();
  return useAction(({ id }: Post) => call('deletePost', { id }), {
    question: ({ title }) => ({
      title: t('training.news.deleteQuestion.title'),
      text: t('training.news.deleteQuestion.text', { title }),
      action: t('common.delete'),
      destructive: true,
    }),
    done: t('training.news.deleted'),
  });
}
