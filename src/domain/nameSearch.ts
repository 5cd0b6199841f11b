import { foldForSearch, inOtherLayout } from './text';

/** Something to be found, with each of its names folded once. */
export interface Named<Item> {
  item: Item;
  names: string[];
}

export function named<Item>(item: Item, names: string[]): Named<Item> {
  return { item, names: names.map(foldForSearch) };
}

function matches<Item>(index: Named<Item>[], typed: string): Item[] {
  const query = foldForSearch(typed);
  if (!query) return [];
  const laterWord = ` ${query}`;
  const whole: Item[] = [];
  const starting: Item[] = [];
  const inside: Item[] = [];
  for (const { item, names } of index) {
    if (names.includes(query)) whole.push(item);
    else if (names.some((name) => name.startsWith(query))) starting.push(item);
    else if (names.some((name) => name.includes(laterWord))) inside.push(item);
  }
  return [...whole, ...starting, ...inside];
}

/** Whole names first, then starts, then later words, each in the index's order. Forgives the wrong layout. */
export function searchNames<Item>(index: Named<Item>[], typed: string): Item[] {
  const found = matches(index, typed);
  return found.length > 0 ? found : matches(index, inOtherLayout(typed));
}
