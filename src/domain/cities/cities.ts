import type { Locale } from '../locale';
import { type Named, named, searchNames } from '../nameSearch';
import rows from './cities.json';

export interface City {
  name: Record<Locale, string>;
  /** Given only where it tells namesakes apart. */
  region: Record<Locale, string> | null;
  country: string;
  lat: number;
  lng: number;
  population: number;
}

type Row = [
  ru: string,
  en: string,
  country: string,
  lat: number,
  lng: number,
  population: number,
  aliases?: string,
  regionRu?: string,
  regionEn?: string,
];

let index: Named<City>[] | undefined;

/** Towns from GeoNames (CC BY 4.0), largest first, built on first use. */
export function cityIndex(): Named<City>[] {
  index ??= (rows as Row[]).map(([ru, en, country, lat, lng, population, aliases, regionRu, regionEn]) => {
    const region = regionRu && regionEn ? { ru: regionRu, en: regionEn } : null;
    const city = { name: { ru, en }, region, country, lat, lng, population };
    return named(city, [ru, en, ...(aliases ? aliases.split('|') : [])]);
  });
  return index;
}

const TOWN_PREFIX = /^\s*(г|гор|город)(\.\s*|\s+)/i;

/** The best matches for a town's name as people type it, in one country or in all. For no name, the largest towns. */
export function searchCities(typed: string, limit: number, country?: string): City[] {
  const towns = country ? cityIndex().filter(({ item }) => item.country === country) : cityIndex();
  if (!typed.trim()) return towns.slice(0, limit).map(({ item }) => item);
  const name = typed.replace(TOWN_PREFIX, '');
  // A comma may set off a region, or be the key of "б" in the wrong layout.
  const found = searchNames(towns, name);
  return (found.length > 0 ? found : searchNames(towns, name.split(',')[0] ?? '')).slice(0, limit);
}

/** The name, with the region where there is a namesake. */
export function cityLabel({ name, region }: City, locale: Locale): string {
  return region ? `${name[locale]}, ${region[locale]}` : name[locale];
}
