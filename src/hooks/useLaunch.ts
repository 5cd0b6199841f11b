import { useEffect, useLayoutEffect, useState } from 'react';

import { localeFor } from '@/domain/locale';
import { i18n } from '@/i18n/i18n';
import { followNetwork } from '@/services/network';
import { openStores } from '@/stores';
import { deviceStore } from '@/stores/device';

/** Whether the device's own data is open. Nothing here waits for the network. */
export function useLaunch(deviceLanguageCodes: (string | null)[]): boolean {
  const [opened, setOpened] = useState(false);
  useLayoutEffect(() => {
    void openStores().then(() => setOpened(true));
  }, []);
  useEffect(() => followNetwork(), []);

  const deviceLocale = localeFor(deviceLanguageCodes);
  const locale = deviceStore(({ language }) => language) ?? deviceLocale;
  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  return opened;
}
