import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { checkInput } from '@/domain/checkInput';
import { postContentSchema } from '@/domain/training/contracts';
import type { Post, PostContent } from '@/domain/training/news';
import { call } from '@/services/call';
import { sendIdempotently } from '@/services/sendIdempotently';

import { type DraftedForm, useDraftedForm } from '../useDraftedForm';

interface PostForm extends DraftedForm<PostContent & { link: string }> {
  /** The post as readers would see it, while the preview is open. */
  preview: Omit<Post, 'id'> | null;
  openPreview: () => void;
  closePreview: () => void;
}

/** Writes a new post, or edits the given one. */
export function usePostForm(post: Post | undefined, onSaved: () => void): PostForm {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<PostForm['preview']>(null);
  const draftId = `post.${post?.id ?? 'new'}`;
  const form = useDraftedForm(draftId, {
    initial: {
      title: post?.title ?? '',
      text: post?.text ?? '',
      link: post?.link ?? '',
      project: post?.project ?? false,
    },
    schema: postContentSchema,
    send: async (content: PostContent) => {
      if (post) await call('editPost', { ...content, id: post.id });
      else await sendIdempotently(draftId, content, (id) => call('publishPost', { ...content, id }));
      showToast(t(post ? 'training.news.saved' : 'training.news.published'));
      onSaved();
    },
  });

  const openPreview = (): void => {
    const { input } = checkInput<PostContent>(postContentSchema, form.values);
    // A form with faults sends nothing: submitting it only shows them.
    if (input)
      setPreview({ ...input, sentAt: post?.sentAt ?? Date.now(), editedAt: post ? Date.now() : null });
    else form.submit();
  };
  return { ...form, preview, openPreview, closePreview: () => setPreview(null) };
}
