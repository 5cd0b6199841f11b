import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { useParts } from '@/contexts/PartsContext';
import { mayLeaveApp } from '@/domain/web/linkPolicy';

interface HandOff {
  /** Opens the first address that an app takes, and resolves to whether one did. */
  tryOpen: (...urls: string[]) => Promise<boolean>;
  /** The same, and says so when none did. */
  open: (...urls: string[]) => void;
  share: (message: string) => void;
  copy: (text: string) => void;
}

/** The one way out of the app: to another app, the share sheet or the clipboard. */
export function useHandOff(): HandOff {
  const { t } = useTranslation();
  const { openUrl, share } = useParts();

  // canOpenURL is not asked: on Android 11 and later it says no to addresses that do open.
  const tryOpen = useCallback(
    async (...urls: string[]): Promise<boolean> => {
      for (const url of urls.filter(mayLeaveApp)) {
        const isOpened = await openUrl(url).then(
          () => true,
          () => false,
        );
        if (isOpened) return true;
      }
      return false;
    },
    [openUrl],
  );

  const open = useCallback(
    (...urls: string[]): void =>
      void tryOpen(...urls).then((isOpened) => isOpened || showToast(t('common.cannotOpen'), 'error')),
    [t, tryOpen],
  );

  const copy = async (text: string): Promise<void> => {
    if (await setStringAsync(text).catch(() => false)) showToast(t('common.copied'));
    else showToast(t('common.cannotCopy'), 'error');
  };

  return {
    tryOpen,
    open,
    share: (message) => void share(message).catch(() => showToast(t('common.cannotShare'), 'error')),
    copy: (text) => void copy(text),
  };
}
