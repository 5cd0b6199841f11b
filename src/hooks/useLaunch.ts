import { useLayoutEffect, useState } from 'react';

import { localeFor } from '@/domain/locale';
import { i18n } from '@/i18n/i18n';
import { hydrationStore } from '@/stores';
import { deviceStore } from '@/stores/device';

/** Applies the user's language, and returns whether the persisted stores are hydrated. */
export function useLaunch(deviceLanguageCodes: (string | null)[]): boolean {
  const locale = deviceStore(({ language }) => language) ?? localeFor(deviceLanguageCodes);
  // Set before the children's first render. An effect alone would render Home twice.
  useState(() => i18n.changeLanguage(locale));
  useLayoutEffect(() => {
    if (i18n.language !== locale) void i18n.changeLanguage(locale);
  }, [locale]);

  return hydrationStore(({ isHydrated }) => isHydrated);
}
