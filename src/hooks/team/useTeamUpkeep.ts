import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';

import { useSession } from '../useSession';
import { useInvitationLinks } from './useInvitationLinks';
import { useSponsor } from './useSponsor';

/** Comes once a launch, and not in the middle of a first sign-in, which ends with the name. */
function useSponsorReminder(): void {
  const { t } = useTranslation();
  const named = Boolean(useSession().user?.fullName);
  const due = useSponsor().offers.length > 0 && named;
  const navigation = use(NavigationContainerRefContext);
  const remind = useEffectEvent(() => {
    if (navigation?.getCurrentRoute()?.name !== 'Team') showToast(t('team.sponsor.reminder'), 'info');
  });
  useEffect(() => {
    if (due) remind();
  }, [due]);
}

export function useTeamUpkeep(): void {
  useInvitationLinks();
  useSponsorReminder();
}
