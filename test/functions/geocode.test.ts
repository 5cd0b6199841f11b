import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { sampleSettings } from '../../dev/settings';
import { createGeocoder } from '../../functions/src/geocoding/geocoder';
import { shortenAddress } from '../../functions/src/geocoding/nominatim';
import { makeServer } from './support/server';

const ADDRESS = 'г. Казань, ул. Баумана, д. 29, корпус 2, офис 5';
const AT_TOWN = {
  lat: expect.closeTo(55.79, 1),
  lng: expect.closeTo(49.12, 1),
  exact: false,
  source: 'townList',
};

let answer: (response: ServerResponse) => unknown;
let asked: IncomingMessage;
const server = createServer((request, response) => {
  asked = request;
  answer(response);
});
afterAll(() => void server.close().closeAllConnections());

let call;
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const nominatimUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/osm/`;
  ({ call } = makeServer({ geocoder: createGeocoder({ ...sampleSettings, nominatimUrl }) }));
});

const geocode = (address: string) => call('geocode', {}, { address });
const matchOfRank = (rank: number) => (response: ServerResponse) =>
  response.end(JSON.stringify([{ lat: '55.7905', lon: '49.1128', place_rank: rank }]));

test('a building that Nominatim finds is an exact proposal', async () => {
  answer = matchOfRank(30);
  expect(await geocode(ADDRESS)).toEqual({
    lat: 55.7905,
    lng: 49.1128,
    exact: true,
    source: 'openStreetMap',
  });
  const { pathname, searchParams } = new URL(asked.url, 'http://localhost');
  expect(pathname).toBe('/osm/search');
  expect(Object.fromEntries(searchParams)).toEqual({
    q: 'Казань, ул. Баумана, 29 к2',
    format: 'jsonv2',
    limit: '1',
    addressdetails: '1',
  });
  expect(asked.headers['user-agent']).toBe('Zveno (privacy@team.example)');
});

test('a street alone is not exact', async () => {
  answer = matchOfRank(26);
  expect(await geocode(ADDRESS)).toMatchObject({ exact: false, source: 'openStreetMap' });
});

test.each([
  ['nothing', (response) => response.end('[]')],
  ['a 500', (response) => response.writeHead(500).end()],
  ['a web page', (response) => response.end('<html>')],
  ['silence', () => {}],
])('after %s the town is proposed, or nothing when none is named', async (_, reply) => {
  answer = reply;
  expect(await Promise.all([geocode(ADDRESS), geocode('За рекой, второй дом')])).toEqual([AT_TOWN, null]);
});

test('with no server set, the town list answers', async () => {
  expect(await createGeocoder(sampleSettings)(ADDRESS)).toEqual(AT_TOWN);
});

test.each([
  ['Москва, Тверская ул., дом 7, стр. 1, 3 этаж, оф.12а', 'Москва, Тверская ул., 7 с1'],
  ['Нижний Новгород ул. Минина 3 этаж 2', 'Нижний Новгород ул. Минина 3'],
  ['Тула, ул. Мира, 3 этаж 2', 'Тула, ул. Мира, 3'],
  ['Оренбург, проезд 5, Омск 1', 'Оренбург, проезд 5, Омск 1'],
  ['12 Park Avenue, Suite 400, New York', '12 Park Avenue, New York'],
])('shortens %j', (typed, query) => {
  expect(shortenAddress(typed)).toBe(query);
});
