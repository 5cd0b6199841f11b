// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { launchTexts as en } from './en/launchTexts';
import { launchTexts as ru } from './ru/launchTexts';

/** Holds only the sections that Home needs until `./texts` is imported. Interpolated values are not escaped. */
export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, ru: { translation: ru } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
