import type { FeatureCollection, MultiPolygon } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { getCityIndex } from '@/domain/cities/cities';
import type { Locale } from '@/domain/locale';
import { CLUSTER, toMarkers, toPosition } from '@/domain/map/markers';

const PAINT = { water: '#BFDAEC', land: '#EFECE2', border: '#CFC8B8', town: '#E5DFD0', label: '#5F5A50' };
/** Pixels to a kilometre at zoom 0 on the equator. */
const PIXELS_A_KM = 512 / 40_075;

function towns(): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: getCityIndex().map(({ item }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toPosition(item) },
      properties: {
        ...item.name,
        population: item.population,
        radius: ((Math.sqrt(item.population) / 180) * PIXELS_A_KM) / Math.cos((item.lat * Math.PI) / 180),
      },
    })),
  };
}

/** Close up there are no streets to see, so a grid shows that the map moves. */
export function gridImage(): { width: number; height: number; data: Uint8Array } {
  const side = 64;
  const onLine = (pixel: number): boolean => pixel % side < 2 || pixel < 2 * side;
  const data = new Uint8Array(side * side * 4).map((_, byte) =>
    byte % 4 < 3 ? 255 : 170 * Number(onLine(Math.floor(byte / 4))),
  );
  return { width: side, height: side, data };
}

const layers = (locale: Locale): LayerSpecification[] => [
  { id: 'water', type: 'background', paint: { 'background-color': PAINT.water } },
  { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': PAINT.land } },
  { id: 'borders', type: 'line', source: 'land', paint: { 'line-color': PAINT.border } },
  {
    id: 'towns',
    type: 'circle',
    source: 'towns',
    minzoom: 5,
    paint: {
      'circle-color': PAINT.town,
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        ['get', 'radius'],
        10,
        ['*', 1024, ['get', 'radius']],
      ],
    },
  },
  { id: 'grid', type: 'fill', source: 'land', minzoom: 10, paint: { 'fill-pattern': 'grid' } },
  {
    id: 'labels',
    type: 'symbol',
    source: 'towns',
    filter: ['>', ['get', 'population'], ['step', ['zoom'], 900_000, 4, 200_000, 6, 0]],
    layout: {
      'text-field': ['get', locale],
      'text-font': ['sans-serif'],
      'text-size': ['step', ['zoom'], 11, 8, 15],
      'text-offset': [0, 1],
      'text-padding': 8,
      'symbol-sort-key': ['-', ['get', 'population']],
    },
    paint: { 'text-color': PAINT.label, 'text-halo-color': PAINT.land, 'text-halo-width': 1 },
  },
  // The pins are page elements, but a source is clustered only while some layer uses it.
  { id: 'places', type: 'circle', source: 'places', paint: { 'circle-radius': 0 } },
];

/** Land, borders and towns, with no tiles or fonts to fetch. */
export function offlineStyle(land: MultiPolygon, locale: Locale): StyleSpecification {
  return {
    version: 8,
    sources: {
      land: { type: 'geojson', data: land, maxzoom: 8 },
      towns: { type: 'geojson', data: towns() },
      places: {
        type: 'geojson',
        data: toMarkers([]),
        cluster: true,
        clusterRadius: CLUSTER.radius,
        clusterMaxZoom: CLUSTER.lastZoom,
      },
    },
    layers: layers(locale),
  };
}
