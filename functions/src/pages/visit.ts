import type { TFunction } from 'i18next';

import { type Locale, localeFor, LOCALES } from '@/domain/locale';
import type { Settings } from '@/domain/settings';
import { textsIn } from '@/i18n/texts';

/** What the pages need of an HTTP request. */
export interface Visit {
  path: string;
  /** The `lang` of the query. */
  chosenLanguage: unknown;
  /** The browser's language tags, most preferred first. A messenger's preview robot has none. */
  languages: string[];
  deviceId: string | null;
  address: string | null;
  /** The fields of a POST, or else null. */
  posted: Record<string, unknown> | null;
}

export type Reply =
  { status: number; type: string; body: string | Buffer; hasForm?: boolean } | { seeOther: string };

/** What every part of a page is drawn with. */
export interface View {
  settings: Settings;
  visit: Visit;
  locale: Locale;
  t: TFunction;
  /** The address of another page, in this language unless one is given. */
  href: (path: string, language?: Locale) => string;
}

/** `unstated` is the language for a visitor who names none. */
export function viewOf(settings: Settings, visit: Visit, unstated: Locale = 'ru'): View {
  const codes = visit.languages.map((tag) => tag.toLowerCase().replace(/-.*/, ''));
  const chosen = LOCALES.find((one) => one === visit.chosenLanguage);
  const locale = chosen ?? (codes.length > 0 ? localeFor(codes) : unstated);
  const root = new URL(settings.pagesUrl).pathname.replace(/\/$/, '');
  return {
    settings,
    visit,
    locale,
    t: textsIn(locale),
    href: (path, language = locale) => `${root}${path}?lang=${language}`,
  };
}
