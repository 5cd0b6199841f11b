import type { TFunction } from 'i18next';

import type { Locale } from '@/domain/locale';

import { en } from './en';
import { i18n } from './i18n';
import { ru } from './ru';

i18n.addResourceBundle('en', 'translation', en);
i18n.addResourceBundle('ru', 'translation', ru);

export function textsIn(locale: Locale): TFunction {
  return i18n.getFixedT(locale);
}
