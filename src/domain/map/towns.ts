import { type City, cityIndex } from '../cities/cities';
import { foldForSearch } from '../text';
import type { Point } from './point';
import { nearestTo } from './ranking';

const LONGEST_NAME_IN_WORDS = 4;
const TOWN_MARK = /^(г|гор|город)$/;
/** Beside one of these a town's name is that of a street, a district or a village. They are in folded form. */
const OTHER_MARK_BEFORE =
  /^(ул|улица|пр|просп|проспект|пер|переулок|бульвар|пл|площадь|мкр|микрораион|тц|бц|м|п|пос|поселок|с|село|д|дер|деревня)$/;
const OTHER_MARK_AFTER =
  /^(пр|просп|проспект|проезд|пер|переулок|бульвар|тракт|мкр|р|раион|округ|street|st|avenue|ave|road|rd)$/;

let townsByName: Map<string, City[]> | undefined;

function townsCalled(name: string): City[] {
  if (!townsByName) {
    townsByName = new Map();
    for (const { item, names } of cityIndex()) {
      for (const one of names) townsByName.set(one, [...(townsByName.get(one) ?? []), item]);
    }
  }
  return townsByName.get(name) ?? [];
}

interface Mention {
  towns: City[];
  /** Marked with "г." or set off by commas. */
  certain: boolean;
}

function mentionsIn(part: string): Mention[] {
  // "пр-т" and "р-н" stay one word each.
  const words = foldForSearch(part.replace(/(р)-(т|кт|н)(?![а-я])/gi, '$1'))
    .split(' ')
    .filter((word) => !/^\d/.test(word));
  return words.flatMap((_, start) => {
    const before = words[start - 1] ?? '';
    for (let end = Math.min(words.length, start + LONGEST_NAME_IN_WORDS); end > start; end -= 1) {
      const towns = townsCalled(words.slice(start, end).join(' '));
      if (towns.length === 0) continue;
      const certain = TOWN_MARK.test(before) || end - start === words.length;
      // "Казань проспект Победы" names a town, and "Октябрьский проспект" does not.
      const namesOther = OTHER_MARK_AFTER.test(words[end] ?? '') && (words[end + 1] ?? '').length < 4;
      return certain || !(OTHER_MARK_BEFORE.test(before) || namesOther) ? [{ towns, certain }] : [];
    }
    return [];
  });
}

/** The listed town that an address names. Of namesakes, the one whose region it names too, or the largest. */
export function townIn(address: string): City | null {
  const mentions = address.split(/[,;]/).flatMap(mentionsIn);
  const towns = (mentions.find(({ certain }) => certain) ?? mentions[0])?.towns ?? [];
  const words = foldForSearch(address).split(' ');
  const inNamedRegion = ({ region, name }: City): boolean =>
    Object.values(region ?? {})
      .map((title) => foldForSearch(title).split(' ')[0] ?? '')
      .some((word) => word !== foldForSearch(name.en) && words.includes(word));
  return towns.find(inNamedRegion) ?? towns[0] ?? null;
}

/** The country of the nearest listed town, which near a border may be the neighbour. */
export function countryAt(point: Point): string {
  return (
    nearestTo(
      cityIndex().map(({ item }) => item),
      point,
    )?.country ?? ''
  );
}
