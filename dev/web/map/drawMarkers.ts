import type { Feature, Point as PointGeometry } from 'geojson';
import type { GeoJSONSource, Map as MapLibre, Marker } from 'maplibre-gl';

import { type Camera, travelTime } from '@/domain/map/camera';
import { fromPosition, openMarker } from '@/domain/map/markers';
import { textsIn } from '@/i18n/texts';
import type { MapViewProps } from '@/types/mapParts';

import { clusterElement, pinElement } from './elements';
import type { Library } from './library';

export interface OpenMap {
  map: MapLibre;
  maplibre: Library['maplibre'];
}

export function moveTo(map: MapLibre, camera: Camera): void {
  map.easeTo({
    center: camera,
    zoom: camera.zoom,
    padding: { bottom: camera.covered ?? 0 },
    duration: travelTime(camera),
  });
}

/** Keeps a button on each pin and cluster in view, and returns what removes them. */
export function drawMarkers(
  { map, maplibre }: OpenMap,
  source: GeoJSONSource,
  { places, locale, onPick }: Pick<MapViewProps, 'places' | 'locale' | 'onPick'>,
): () => void {
  const names = new Map(places.map(({ id, name }) => [id, name]));
  let drawn = new Map<string, Marker>();

  const draw = (feature: Feature<PointGeometry>): Marker => {
    const { id, kind, cluster_id: cluster, point_count: count } = feature.properties ?? {};
    const element = count
      ? clusterElement(count, textsIn(locale)('map.count', { count: Number(count) }))
      : pinElement(kind, names.get(id) ?? null);
    element.addEventListener('click', (event) => {
      event.stopPropagation();
      void openMarker(feature, {
        expansionZoom: () => source.getClusterExpansionZoom(cluster),
        leaves: (most) => source.getClusterLeaves(cluster, most, 0),
        move: (camera) => moveTo(map, camera),
        pick: onPick,
      });
    });
    return new maplibre.Marker({ element, anchor: count ? 'center' : 'bottom' })
      .setLngLat(fromPosition(feature.geometry.coordinates))
      .addTo(map);
  };

  const redraw = (): void => {
    if (!map.isSourceLoaded(source.id)) return;
    const inView = new Map<string, Marker>();
    const bounds = map.getBounds();
    for (const feature of map.querySourceFeatures(source.id) as Feature<PointGeometry>[]) {
      const point = fromPosition(feature.geometry.coordinates);
      const key = JSON.stringify(feature.properties);
      if (inView.has(key) || !bounds.contains(point)) continue;
      inView.set(key, drawn.get(key)?.setLngLat(point) ?? draw(feature));
    }
    for (const [key, marker] of drawn) if (!inView.has(key)) marker.remove();
    drawn = inView;
  };

  map.on('render', redraw);
  map.triggerRepaint();
  return () => {
    map.off('render', redraw);
    for (const marker of drawn.values()) marker.remove();
  };
}
