import { foldForSearch } from '../text';

export const LONGEST_NAME_KEY = 20;

/** Every start of every word, since Firestore finds only whole array items. */
export function nameKeys(fullName: string): string[] {
  const starts = foldForSearch(fullName)
    .split(' ')
    .map((word) => [...word].slice(0, LONGEST_NAME_KEY))
    .flatMap((letters) => letters.map((_, index) => letters.slice(0, index + 1).join('')));
  return [...new Set(starts)];
}
