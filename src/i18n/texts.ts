// Hermes has no Intl.PluralRules, and i18next needs it from its first text on.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Locale } from '@/domain/locale';

import { en } from './en';
import { ru } from './ru';

/** The texts of the app and of the server. A value is put in as it is: whoever writes HTML escapes it. */
export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, ru: { translation: ru } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function textsIn(locale: Locale): TFunction {
  return i18n.getFixedT(locale);
}
