import {
  CircleLayer,
  ShapeSource,
  SymbolLayer,
  type SymbolLayerStyle,
  type CircleLayerStyle,
} from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import { memo, type ReactElement, useRef } from 'react';

import { CLUSTER_RADII, PIN } from '@/components/map/markerLooks';
import type { Camera } from '@/domain/map/camera';
import { CLUSTER, openMarker, toMarkers } from '@/domain/map/markers';
import { colors, typography } from '@/styles/theme';
import type { MapViewProps } from '@/types/mapParts';

interface MapboxPlacesProps extends Pick<MapViewProps, 'places' | 'onPick'> {
  move: (camera: Camera) => void;
}

export const PIN_STYLE: SymbolLayerStyle = {
  iconImage: ['get', 'kind'],
  iconSize: 1 / PIN.density,
  iconAnchor: 'bottom',
  iconAllowOverlap: true,
};
export const RIMMED: CircleLayerStyle = { circleStrokeColor: colors.card, circleStrokeWidth: 3 };
const CLUSTER_STYLE: CircleLayerStyle = {
  ...RIMMED,
  circleColor: colors.brand,
  circleRadius: [
    'step',
    ['get', 'point_count'],
    CLUSTER_RADII.few,
    10,
    CLUSTER_RADII.tens,
    100,
    CLUSTER_RADII.hundreds,
  ],
};
const COUNT_STYLE: SymbolLayerStyle = {
  textField: ['get', 'point_count_abbreviated'],
  textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  textSize: typography.label.fontSize,
  textColor: colors.onBrand,
  textAllowOverlap: true,
};

/** Memoised, since the source turns all of its places into JSON at every render. */
export const MapboxPlaces = memo(function MapboxPlaces({
  places,
  onPick,
  move,
}: MapboxPlacesProps): ReactElement {
  const sourceRef = useRef<ShapeSource>(null);
  const open = ([marker]: Feature[]): void => {
    const source = sourceRef.current;
    if (!marker || !source) return;
    void openMarker(marker, {
      expansionZoom: () => source.getClusterExpansionZoom(marker),
      leaves: async (count) => (await source.getClusterLeaves(marker, count, 0)).features,
      move,
      pick: onPick,
    });
  };
  return (
    <ShapeSource
      ref={sourceRef}
      id="places"
      shape={toMarkers(places)}
      cluster
      clusterRadius={CLUSTER.radius}
      clusterMaxZoomLevel={CLUSTER.lastZoom}
      onPress={({ features }) => open(features)}
    >
      <CircleLayer id="clusters" filter={['has', 'point_count']} style={CLUSTER_STYLE} />
      <SymbolLayer id="counts" filter={['has', 'point_count']} style={COUNT_STYLE} />
      <SymbolLayer id="pins" filter={['has', 'kind']} style={PIN_STYLE} />
    </ShapeSource>
  );
});
