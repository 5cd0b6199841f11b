import { useEffect } from 'react';

import { SECOND } from '@/domain/time';
import { forgetWithdrawn, watchConsentState } from '@/services/accounts/ownConsent';
import { saveProfile } from '@/services/accounts/profile';
import { adoptGuestData } from '@/services/accounts/signIn';
import { consentStore } from '@/stores/consent';
import { networkStore } from '@/stores/network';
import { sessionStore } from '@/stores/session';

import { useLive } from '../useLive';
import { useLocale } from '../useLocale';
import { useSession } from '../useSession';
import { useSessionUpkeep } from './useSessionUpkeep';

const MOVE_RETRY = 5 * SECOND;

/** Finishes a guest's move that a crash or an outage cut short. The first wait lets a running one end. */
function useUnfinishedMove(): void {
  const unfinished = Boolean(useSession().user?.movingGuestIds?.length);
  useEffect(() => {
    if (!unfinished) return;
    const timer = setInterval(() => void adoptGuestData(), MOVE_RETRY);
    return () => clearInterval(timer);
  }, [unfinished]);
}

/** It does not follow the stored locale, or two devices in two languages would overwrite each other for ever. */
function useLocaleOnAccount(chances: number): void {
  const accountId = useSession().user?.id;
  const locale = useLocale();
  useEffect(() => {
    if (accountId && sessionStore.getState().user?.locale !== locale)
      saveProfile(accountId, { locale }).catch(() => {});
  }, [accountId, locale, chances]);
}

function useWithdrawalElsewhere(chances: number): void {
  const { uid } = useSession();
  const agreed = consentStore((state) => Object.keys(state.agreed).length > 0);
  const { data: state } = useLive(['consentState'], uid && agreed ? watchConsentState(uid) : null);
  useEffect(() => {
    if (uid && state !== undefined) forgetWithdrawn(uid, state).catch(() => {});
  }, [uid, state, chances]);
}

export function useAccountUpkeep(): void {
  // Whatever fails here is tried again at the next chance.
  const chances = networkStore((state) => state.chances);
  useSessionUpkeep();
  useUnfinishedMove();
  useLocaleOnAccount(chances);
  useWithdrawalElsewhere(chances);
}
