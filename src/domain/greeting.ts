import { COMMON_GIVEN_NAMES } from './commonGivenNames';

export function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 5 || hour >= 23) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

const PATRONYMIC = /(вич|вна|ична|vich|vna)$/i;
// No "-ина": Марина and Ирина end so too.
const SURNAME = /([оеё]ва?|[сц]кий|[сц]кая|енко)$/i;

const isCommonGivenName = (word: string): boolean =>
  COMMON_GIVEN_NAMES.has(word.toLowerCase().replaceAll('ё', 'е'));

/** The name to greet someone by. Russians write theirs with the surname first as often as last. */
export function givenName(fullName: string): string {
  const [first = '', second, third] = fullName.split(' ');
  if (!second) return first;
  const surnameFirst =
    (third && PATRONYMIC.test(third)) ||
    (first.length > 4 && SURNAME.test(first)) ||
    (isCommonGivenName(second) && !isCommonGivenName(first));
  return surnameFirst ? second : first;
}
