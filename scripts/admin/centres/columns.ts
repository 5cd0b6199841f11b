import { foldForSearch } from '@/domain/text';

/** Each column's headings, in folded form. */
const HEADINGS = {
  id: /^(centre |center )?(id|ид|код|идентификатор)( центра| офиса)?$/,
  name: /^((centre |center |office )?name|title|(название|наименование)( центра| офиса)?)$/,
  type: /^((centre |center |office )?type|(тип|вид)( центра| офиса)?)$/,
  country: /^(country( ?code)?|страна|код страны)$/,
  city: /^(city|town|город|населенныи пункт)$/,
  address: /^((full |street )?address|(полныи |фактическии )?адрес( центра| офиса)?)$/,
  latitude: /^(lat|latitude|широта)$/,
  longitude: /^(lng|lon|long|longitude|долгота)$/,
  coordinates: /^(gps|(gps )?(coordinates|координаты))$/,
  phone: /^(tel|(tele)?phones?( numbers?)?|тел|(контактны[ие] )?телефоны?|номера? телефон(а|ов))$/,
  hours: /^((opening |working |business )?hours|часы|график|режим|(часы|время|режим|график) работы)$/,
};

export type Column = keyof typeof HEADINGS;
export type Cells = Partial<Record<Column, string>>;

/** A remark in brackets, such as a unit, is no part of a heading. */
export function columnOf(heading: string): Column | undefined {
  const folded = foldForSearch(heading.normalize('NFKC').replace(/\(.*\)/s, ''));
  return (Object.keys(HEADINGS) as Column[]).find((column) => HEADINGS[column].test(folded));
}

export function missingColumns(columns: (Column | undefined)[]): Column[] {
  const point: Column[] = columns.includes('coordinates') ? [] : ['latitude', 'longitude'];
  return (['name', 'address', ...point] as const).filter((column) => !columns.includes(column));
}
