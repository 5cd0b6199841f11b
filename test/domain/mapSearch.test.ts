import { cityLabel } from '@/domain/cities/cities';
import type { Place } from '@/domain/map/centre';
import { searchPlaces } from '@/domain/map/searchPlaces';
import { townIn } from '@/domain/map/towns';

const places = [
  { id: 'kazan', name: 'Центр «Север»', address: 'Казань, Пушкина, 12' },
  { id: 'orel', name: 'Офис «Берёзка»', address: 'Орёл, ул. Пушкина, 5' },
  { id: 'piter', name: 'Нева', address: 'Санкт-Петербург, Невский пр., 1' },
] as Place[];

test.each([
  ['', ['kazan', 'orel', 'piter']],
  ['пушк', ['kazan', 'orel']],
  ['БЕРЕЗКА', ['orel']],
  ['ул. Пушкина, г. Казань', ['kazan']],
  ['ctdth', ['kazan']],
  ['Kazan', ['kazan']],
  ['спб', ['piter']],
  ['ю', []],
  ['Атлантида', []],
])('searching for %j finds %j', (typed, ids) => {
  expect(searchPlaces(places, typed).map(({ id }) => id)).toEqual(ids);
});

test.each([
  ['420111, Респ. Татарстан, г.Казань, ул. Баумана, д. 44', 'Казань'],
  ['казань проспект победы 5', 'Казань'],
  ['казань пр мира 5', 'Казань'],
  ['казань пр-т Победы 5', 'Казань'],
  ['ул. Минина 3 нижний новгород', 'Нижний Новгород'],
  ['Нижний Тагил Ленина 1', 'Нижний Тагил'],
  ['Ростов на Дону, Садовая 5', 'Ростов-на-Дону'],
  ['Октябрьский проспект, 5, Псков', 'Псков'],
  ['Калужская обл., Киров, ул. Ленина, 1', 'Киров, Калужская область'],
  ['Киров, ул. Ленина, 1', 'Киров, Кировская область'],
  ['Musterstraße 1, 80331 München', 'Мюнхен'],
  ['с. Верхние Выселки, Октябрьский район, ул. Мира, 1', null],
  ['пос. Мирный, Октябрьский пр-т, 3', null],
  ['За рекой, второй дом', null],
])('the town in %j is %s', (address, label) => {
  const town = townIn(address);
  expect(town && cityLabel(town, 'ru')).toBe(label);
});
