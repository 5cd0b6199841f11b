import { createInstance } from 'i18next';

import { common as commonEn } from './en/common';
import { home as homeEn } from './en/home';
import { common as commonRu } from './ru/common';
import { home as homeRu } from './ru/home';

/** Holds only the sections that Home needs until `./texts` is imported. Interpolated values are not escaped. */
export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: { common: commonEn, home: homeEn } },
    ru: { translation: { common: commonRu, home: homeRu } },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
