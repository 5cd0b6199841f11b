import fc from 'fast-check';

import { lookAt, ZOOM } from '@/domain/map/camera';
import { directionsUrl, shareText } from '@/domain/map/handOff';
import { distanceKm, formatPoint, readPoint, tidyPoint } from '@/domain/map/point';
import { closeBy, nearestFirst, nearestTo, sortByName } from '@/domain/map/ranking';
import { pinStart, pinState } from '@/domain/offices/pin';

import { sampleCentres } from '../../dev/seed/centres';

const at = (lat: number, lng: number) => ({ lat, lng });
const degrees = (most: number) => fc.double({ min: -most, max: most, noNaN: true });
const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });
const centres = sampleCentres();

test.each([
  ['London to Paris', at(51.5074, -0.1278), at(48.8566, 2.3522), 343.6],
  ['Nashville to Los Angeles', at(36.12, -86.67), at(33.94, -118.4), 2886.4],
  ['a degree of the equator across 180°', at(0, 179.5), at(0, -179.5), 111.2],
  ['a degree of the 60th parallel across 180°', at(60, -179.5), at(60, 179.5), 55.6],
  ['over the pole', at(89, 0), at(89, 180), 222.4],
  ['antipodes', at(55.75, 37.62), at(-55.75, -142.38), 20015.1],
  ['one point', at(10, 180), at(10, -180), 0],
])('haversine: %s', (_, from, to, km) => {
  expect(distanceKm(from, to)).toBeCloseTo(km, 1);
});

test('from any point the ranking ascends, and starts with the nearest centre', () => {
  fc.assert(
    fc.property(anyPoint, (origin) => {
      const distances = nearestFirst(centres, origin).map((centre) => distanceKm(origin, centre));
      expect(distances).toEqual(centres.map((centre) => distanceKm(origin, centre)).sort((a, b) => a - b));
      expect(distanceKm(origin, nearestTo(centres, origin))).toBe(distances[0]);
    }),
    { seed: 6 },
  );
});

test('names sort alphabetically, ignoring case and punctuation, with numbers by value', () => {
  const expected = [
    'Ёлка',
    'Ель',
    'Исток',
    'Йошкар-Ола',
    'Кедр',
    'Офис № 2',
    'Офис № 10',
    'офис у метро',
    '«Янтарь»',
    'Ярославль',
  ];
  const reversed = [...expected].reverse().map((name) => ({ ...centres[0], name }));
  expect(sortByName(reversed).map(({ name }) => name)).toEqual(expected);
});

test('centres in Russia sort before the others', () => {
  const foreign = { ...centres[0], name: 'Алматы', countryCode: 'KZ' };
  expect(sortByName([foreign, centres[0]])).toEqual([centres[0], foreign]);
});

test('close by means within 2 km', () => {
  const around = [0.019, 0.017, 0.001].map((lat) => ({ ...centres[0], lat, lng: 0 }));
  expect(closeBy(around, at(0, 0)).map(({ lat }) => lat)).toEqual([0.001, 0.017]);
});

test.each([
  '55.79, -49.1',
  '55.79,-49.1',
  '55,79; -49,1',
  '55,79, −49,1',
  '55,79 -49,1',
  ' (55.79°\u00a0-49.1°) ',
])('reads the point %j', (typed) => {
  expect(readPoint(typed)).toEqual(at(55.79, -49.1));
});

test.each(['', '55,79', '55.79', '95.1, 49.1', '55.1, 181.0', '1.5, 2.5, 3.5', 'Казань'])(
  '%j is no point',
  (typed) => {
    expect(readPoint(typed)).toBeNull();
  },
);

test('a shared point reads back as itself', () => {
  fc.assert(
    fc.property(anyPoint, (point) => void expect(readPoint(formatPoint(point))).toEqual(tidyPoint(point))),
    { seed: 6 },
  );
});

test('a pin dragged past 180° comes back around', () => {
  expect(tidyPoint(at(64.4, 186.8))).toEqual(at(64.4, -173.2));
});

test('links and shared text put the latitude first, and a name stays a label', () => {
  const centre = {
    ...centres[0],
    name: 'A&B (east)',
    address: 'Казань',
    hours: null,
    phone: '+78000001234',
    ...at(55.79, -49.12),
  };
  expect(directionsUrl(centre, 'ios')).toBe('maps://?daddr=55.790000,-49.120000');
  expect(directionsUrl(centre, 'android')).toBe(
    'geo:55.790000,-49.120000?q=55.790000,-49.120000(A%26B%20east)',
  );
  expect(shareText(centre)).toBe('A&B (east)\nКазань\n55.790000, -49.120000\n8 800 000-12-34');
});

describe('the pin', () => {
  const town = { ...at(55.79, 49.12), exact: false, source: 'townList' as const };

  test('on a town must be moved, from close enough', () => {
    const start = pinStart(town, null);
    expect(pinState(start, lookAt(town, ZOOM.street))).toBe('rough');
    expect(pinState(start, lookAt(at(55.8, 49.12), 5))).toBe('tooFar');
    expect(pinState(start, lookAt(at(55.8, 49.12), ZOOM.street))).toBe('chosen');
  });

  test('outlasts a corrected address, but not a move to another town', () => {
    expect(pinStart(town, at(55.8, 49.1))).toMatchObject({ basis: 'chosen', camera: at(55.8, 49.1) });
    expect(pinStart(town, at(53.2, 50.1))).toMatchObject({ basis: 'rough', camera: at(55.79, 49.12) });
  });

  test('tells a match from no match and from an outage', () => {
    expect([{ ...town, exact: true }, null, undefined].map((answer) => pinStart(answer, null).basis)).toEqual(
      ['exact', 'notFound', 'unreachable'],
    );
  });
});
