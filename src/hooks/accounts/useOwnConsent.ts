import { useTranslation } from 'react-i18next';

import {
  type ConsentStanding,
  type HistoryEntry,
  joinHistory,
  standingOf,
} from '@/domain/accounts/consentHistory';
import { getConsentSubjects } from '@/domain/consent/consent';
import { watchConsentHistory, watchConsentState, withdrawConsent } from '@/services/accounts/ownConsent';
import { consentStore } from '@/stores/consent';
import type { Paged } from '@/types/live';

import { type Action, useAction } from '../useAction';
import { useLive } from '../useLive';
import { useLocale } from '../useLocale';
import { usePaged } from '../usePaged';
import { useSession } from '../useSession';

interface OwnConsent {
  history: Paged<HistoryEntry>;
  standing: ConsentStanding;
  withdrawal: Action;
}

export function useOwnConsent(): OwnConsent {
  const { t } = useTranslation(undefined, { keyPrefix: 'accounts.consent' });
  const locale = useLocale();
  const { uid, user } = useSession();
  const unsent = consentStore((device) => device.unsent);
  const recorded = usePaged(
    ['consentHistory'],
    uid ? (count) => watchConsentHistory(getConsentSubjects(uid, user?.phone), count) : null,
  );
  const state = useLive(['consentState'], uid ? watchConsentState(uid) : null);
  const entries = recorded.data || unsent.length > 0 ? joinHistory(unsent, recorded.data ?? []) : undefined;

  const withdrawal = useAction(() => withdrawConsent(locale), {
    question: () => ({
      title: t('question.title'),
      text: user ? `${t('question.text')}\n\n${t('question.account')}` : t('question.text'),
      action: t('question.action'),
      destructive: true,
    }),
    done: t('done'),
  });
  return { history: { ...recorded, data: entries }, standing: standingOf(entries, state.data), withdrawal };
}
