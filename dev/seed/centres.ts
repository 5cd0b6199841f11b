import { type City, searchCities } from '@/domain/cities/cities';
import type { Centre, CentreType } from '@/domain/map/centre';
import { tidyPoint } from '@/domain/map/point';

import { db } from '../../functions/src/common/firebase';
import { centreAt, centreDocument } from '../../functions/src/offices/centres';

/** How many of each country's largest towns have a centre. */
const TOWNS = {
  RU: 76,
  KZ: 5,
  BY: 3,
  UZ: 2,
  KG: 1,
  AM: 1,
  GE: 1,
  AZ: 1,
  MD: 1,
  DE: 4,
  LV: 1,
  CZ: 1,
  BG: 1,
  RS: 1,
  IT: 1,
  ES: 1,
  TR: 1,
  IL: 1,
  MN: 1,
  US: 1,
};
const REGIONAL_FROM = 900_000;
const STREETS = [
  'ул. Ленина',
  'пр. Мира',
  'ул. Гагарина',
  'Садовая ул.',
  'ул. Пушкина',
  'пр. Победы',
  'Советская ул.',
];
const STREETS_ABROAD = ['Central Street', 'Park Avenue', 'Station Road'];
const NAMES =
  'Гармония Исток Северный Радуга Меридиан Кедр Рассвет Орион Янтарь Аврора Берег Вектор Горизонт Дубрава Жемчуг Зенит Капель Ладога Маяк Надежда Парус Родник Сириус Уют Фортуна Эдельвейс Юность Лотос Олимп'.split(
    ' ',
  );
const HOURS = ['Пн–сб 10:00–20:00', 'Пн–пт 9:00–18:00', 'Ежедневно 10:00–21:00', 'Вт–сб 11:00–19:00'];
const WRITE_IN_RUSSIAN = ['RU', 'KZ', 'BY', 'UZ', 'KG', 'AM', 'MD'];

const oneOf = (choices: string[], index: number): string => choices[index % choices.length] ?? '';

/** A made-up centre a few kilometres from the middle of a real town. */
export function sampleCentre(town: City, type: CentreType, index: number): Centre {
  const { name, country, lat, lng, population } = town;
  const reach = 0.01 + (index % 5) * 0.012;
  const house = 3 + ((index * 7) % 90);
  const titles = {
    regional: `Центр «${name.ru}»`,
    office: `Офис «${population < REGIONAL_FROM ? name.ru : oneOf(NAMES, index)}»`,
    representative: `Представительство «${name.ru}»`,
  };
  const wording = WRITE_IN_RUSSIAN.includes(country)
    ? {
        name: titles[type],
        address: `${name.ru}, ${oneOf(STREETS, index)}, ${house}`,
        hours: oneOf(HOURS, index),
      }
    : {
        name: `${name.en} Partner Point`,
        address: `${house} ${oneOf(STREETS_ABROAD, index)}, ${name.en}`,
        hours: 'Mon–Fri 10:00–18:00',
      };
  return {
    id: `sample-${index}`,
    type,
    countryCode: country,
    phone: country === 'RU' ? `+7900000${1000 + index}` : null,
    ...wording,
    ...tidyPoint({ lat: lat + reach * Math.sin(index * 2.4), lng: lng + reach * Math.cos(index * 2.4) }),
  };
}

function typesIn({ country, population }: City, rank: number): CentreType[] {
  if (country !== 'RU') return ['representative'];
  if (population < REGIONAL_FROM) return [rank % 4 ? 'office' : 'representative'];
  return ['regional', ...Array<CentreType>(Math.ceil(population / REGIONAL_FROM)).fill('office')];
}

export function sampleCentres(): Centre[] {
  const centres = Object.entries(TOWNS)
    .flatMap(([country, count]) => searchCities('', count, country))
    .flatMap((town, rank) => typesIn(town, rank).map((type) => ({ town, type })))
    .map(({ town, type }, index) => sampleCentre(town, type, index));
  const nextDoor = centres.slice(0, 1).map((host): Centre => ({
    ...host,
    id: 'sample-next-door',
    type: 'office',
    name: 'Учебный класс «Север»',
    address: `${host.address}, офис 12`,
  }));
  return [...centres, ...nextDoor];
}

export async function seedCentres(): Promise<void> {
  const batch = db().batch();
  for (const centre of sampleCentres()) batch.set(centreAt(centre.id), centreDocument(centre));
  await batch.commit();
}
