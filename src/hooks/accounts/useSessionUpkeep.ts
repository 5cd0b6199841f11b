import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { useParts } from '@/contexts/PartsContext';
import { followSession } from '@/services/accounts/followSession';
import { dropEndedAccount } from '@/services/accounts/leave';
import { departuresStore } from '@/stores/session';

/** Follows who holds the device, and starts the screens afresh when they leave. */
export function useSessionUpkeep(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clearCookies } = useParts();

  const onEnded = useEffectEvent(async (uid: string) => {
    if (await dropEndedAccount(uid, clearCookies)) showToast(t('refusals.noSession'), 'error');
  });
  const showRestoreFailure = useEffectEvent(() => showToast(t('refusals.sessionNotRestored'), 'error'));
  useEffect(
    () =>
      followSession({
        onAccountEnded: (uid) => void onEnded(uid),
        onRestoreFailed: () => showRestoreFailure(),
      }),
    [],
  );

  // Tabs stay mounted, with whatever the last person typed or opened in them.
  const remount = useEffectEvent(() =>
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Profile' } }] }),
  );
  useEffect(() => departuresStore.subscribe(() => remount()), []);
}
