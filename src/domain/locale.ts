export const LOCALES = ['ru', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** Languages whose speakers mostly read Russian more easily than English. */
const READ_RUSSIAN = ['be', 'kk', 'ky', 'tg', 'uz', 'tt', 'ba', 'cv', 'ce', 'sah'];

/** The app's language for a device's list of languages, most preferred first. */
export function localeFor(languageCodes: (string | null)[]): Locale {
  const offered = languageCodes.find((code): code is Locale => LOCALES.includes(code as Locale));
  return offered ?? (READ_RUSSIAN.includes(languageCodes[0] ?? '') ? 'ru' : 'en');
}
