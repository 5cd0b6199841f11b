import type { Locale } from '../locale';
import { type Named, named } from '../nameSearch';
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
export function getCityIndex(): Named<City>[] {
  index ??= (rows as Row[]).map(([ru, en, country, lat, lng, population, aliases, regionRu, regionEn]) => {
    const region = regionRu && regionEn ? { ru: regionRu, en: regionEn } : null;
    const city = { name: { ru, en }, region, country, lat, lng, population };
    return named(city, [ru, en, ...(aliases ? aliases.split('|') : [])]);
  });
  return index;
}
