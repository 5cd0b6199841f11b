import { foldForSearch } from '../text';
import type { CentreDetails } from './centre';

/** What a centre with no id is known by: its name and address, whatever their case and punctuation. */
export function placeKey({ name, address }: Pick<CentreDetails, 'name' | 'address'>): string {
  return `${foldForSearch(name)}|${foldForSearch(address)}`;
}
