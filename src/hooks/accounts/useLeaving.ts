import { useTranslation } from 'react-i18next';

import { useParts } from '@/contexts/PartsContext';
import { deleteAccount, signOut } from '@/services/accounts/leave';
import { hasUnsentMessages } from '@/stores/outbox';

import { type Action, useAction } from '../useAction';

export function useSignOut(): Action {
  const { t } = useTranslation(undefined, { keyPrefix: 'accounts.signOut' });
  const { clearCookies } = useParts();
  return useAction(() => signOut(clearCookies), {
    question: () => ({
      ...(hasUnsentMessages()
        ? { title: t('unsentTitle'), text: `${t('unsent')}\n\n${t('text')}` }
        : { title: t('title'), text: t('text') }),
      action: t('action'),
      destructive: true,
    }),
    done: t('done'),
  });
}

export function useAccountDeletion(): Action {
  const { t } = useTranslation();
  const { clearCookies } = useParts();
  return useAction(() => deleteAccount(clearCookies), {
    question: () => ({
      title: t('accounts.deletion.question.title'),
      text: t('accounts.deletion.question.text'),
      action: t('common.delete'),
      destructive: true,
    }),
    done: t('accounts.deletion.done'),
  });
}
