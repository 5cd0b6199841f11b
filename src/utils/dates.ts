import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { lightFormat } from 'date-fns/lightFormat';

import type { Locale } from '@/domain/locale';
import { textsIn } from '@/i18n/texts';

const DAY_AND_MONTH = { day: 'numeric', month: 'long' } as const;
const formats = new Map<string, Intl.DateTimeFormat>();

/** "6 February", with the year when it is not this one. */
export function formatDate(instant: number, locale: Locale): string {
  const year = isThisYear(instant) ? undefined : 'numeric';
  const key = `${locale} ${year}`;
  // Making a format costs far more than using one, and lists use many.
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(locale === 'en' ? 'en-GB' : locale, { ...DAY_AND_MONTH, year });
  formats.set(key, format);
  return format.format(instant);
}

/** "Today", "Yesterday" or the date. */
export function formatDay(instant: number, locale: Locale): string {
  if (isToday(instant)) return textsIn(locale)('common.today');
  return isYesterday(instant) ? textsIn(locale)('common.yesterday') : formatDate(instant, locale);
}

export function formatTime(instant: number): string {
  return lightFormat(instant, 'HH:mm');
}

/** "Today, 14:20" */
export function formatMoment(instant: number, locale: Locale): string {
  return `${formatDay(instant, locale)}, ${formatTime(instant)}`;
}
