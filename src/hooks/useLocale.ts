import { useTranslation } from 'react-i18next';

import type { Locale } from '@/domain/locale';
import { deviceStore } from '@/stores/device';

/** The language that the screens are in now. */
export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

/** The person's choice, where null follows the device. */
export function useLanguageChoice(): [Locale | null, (language: Locale | null) => void] {
  return [deviceStore(({ language }) => language), (language) => deviceStore.setState({ language })];
}
