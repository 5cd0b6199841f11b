export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The date, as YYYY-MM-DD, that a calendar in `timeZone` shows at `instant`. */
export function calendarDay(instant: number, timeZone: string): string {
  return new Date(instant).toLocaleDateString('sv', { timeZone });
}
