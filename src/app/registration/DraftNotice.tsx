import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useAsk } from '@/contexts/QuestionContext';
import type { DraftedForm } from '@/hooks/useDraftedForm';

interface DraftNoticeProps {
  form: Pick<DraftedForm<object>, 'restored' | 'clear'>;
}

/** Explains why a form is already filled in, and offers to start over. */
export function DraftNotice({ form }: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const ask = useAsk();
  if (!form.restored) return null;

  const clear = async (): Promise<void> => {
    const question = {
      title: t('requests.form.clearQuestion.title'),
      text: t('requests.form.clearQuestion.text'),
    };
    if (await ask({ ...question, action: t('common.clear'), destructive: true })) form.clear();
  };
  return (
    <Notice
      tone="quiet"
      icon="document-text-outline"
      text={t('requests.form.draftRestored')}
      action={{ label: t('requests.form.startOver'), onPress: () => void clear() }}
    />
  );
}
