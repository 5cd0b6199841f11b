import type { Feature, FeatureCollection, Point as PointGeometry, Position } from 'geojson';

import { type Camera, lookAt, ZOOM } from './camera';
import type { CentreType, Place } from './centre';
import type { Point } from './point';

export type MarkerKind = CentreType | 'pending';

/** Clusters last to the closest zoom, so centres at one point show their number and hide none. */
export const CLUSTER = { radius: 48, lastZoom: Math.floor(ZOOM.most) } as const;

export const kindOf = ({ type, pending }: Place): MarkerKind => (pending ? 'pending' : type);

// GeoJSON puts the longitude first.
export const toPosition = ({ lat, lng }: Point): [number, number] => [lng, lat];
export const fromPosition = ([lng = 0, lat = 0]: Position): Point => ({ lat, lng });

export function toMarkers(places: Place[]): FeatureCollection<PointGeometry> {
  return {
    type: 'FeatureCollection',
    features: places.map((place) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toPosition(place) },
      properties: { id: place.id, kind: kindOf(place) },
    })),
  };
}

interface ClusteredMap {
  expansionZoom: () => Promise<number>;
  leaves: (count: number) => Promise<Feature[]>;
  move: (camera: Camera) => void;
  pick?: (ids: string[]) => void;
}

/** A tapped pin is picked. A cluster opens, or where no zoom would part it, all of its places are picked. */
export async function openMarker({ geometry, properties }: Feature, map: ClusteredMap): Promise<void> {
  if (!properties || geometry.type !== 'Point') return;
  if (!properties.point_count) return map.pick?.([properties.id]);
  try {
    const zoom = await map.expansionZoom();
    if (zoom <= CLUSTER.lastZoom) return map.move(lookAt(fromPosition(geometry.coordinates), zoom + 0.5));
    map.pick?.((await map.leaves(properties.point_count)).map((leaf) => leaf.properties?.id));
  } catch {
    // New data has replaced the cluster since it was drawn. The next tap meets the new one.
  }
}
