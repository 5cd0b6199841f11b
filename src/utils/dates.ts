import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';

import type { Locale } from '@/domain/locale';
import { textsIn } from '@/i18n/texts';

// Not Intl.DateTimeFormat: its first use loads ICU data, which delays the first list that shows a date.
const DATE_LOCALES = { en: enGB, ru };

/** "6 February", with the year when it is not this one. */
export function formatDate(instant: number, locale: Locale): string {
  return format(instant, isThisYear(instant) ? 'd MMMM' : 'd MMMM y', { locale: DATE_LOCALES[locale] });
}

/** "Today", "Yesterday" or the date. */
export function formatDay(instant: number, locale: Locale): string {
  if (isToday(instant)) return textsIn(locale)('common.today');
  return isYesterday(instant) ? textsIn(locale)('common.yesterday') : formatDate(instant, locale);
}

export function formatTime(instant: number): string {
  return format(instant, 'HH:mm');
}

/** "Today, 14:20" */
export function formatMoment(instant: number, locale: Locale): string {
  return `${formatDay(instant, locale)}, ${formatTime(instant)}`;
}
