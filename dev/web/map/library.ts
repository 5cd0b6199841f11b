// Loaded on demand. It imports nothing that the app does, or that would load with the first screen.
import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import maplibre from 'maplibre-gl';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

type Topology = Parameters<typeof feature>[0];

/** A ring that jumps from 180° to -180° would be smeared across the whole map. */
function unwrapped(ring: Position[]): Position[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
}

function outlines(): MultiPolygon {
  const countries = feature(atlas as unknown as Topology, 'countries') as unknown as FeatureCollection;
  const polygons = countries.features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return [geometry.coordinates];
    return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
  });
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(unwrapped)) };
}

export const library = { maplibre, land: outlines() };
export type Library = typeof library;
