import {
  Camera as MapboxCamera,
  type CameraStop,
  CircleLayer,
  Images,
  MapView,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { type ComponentRef, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PIN, PINS } from '@/components/map/markerLooks';
import { type Camera, lookAt, travelTime, ZOOM } from '@/domain/map/camera';
import { fromPosition, toMarkers, toPosition } from '@/domain/map/markers';
import { space, tones } from '@/styles/theme';
import type { MapViewProps } from '@/types/mapParts';

import { MapboxPlaces, PIN_STYLE, RIMMED } from './MapboxPlaces';

const stopAt = (camera: Camera): CameraStop => ({
  centerCoordinate: toPosition(camera),
  zoomLevel: camera.zoom,
  padding: { paddingTop: 0, paddingLeft: 0, paddingRight: 0, paddingBottom: camera.covered ?? 0 },
});

export function MapboxMap(props: MapViewProps): ReactElement {
  const { camera, places, selected, origin, covered = 0, locale, onPick, onPress, onMove } = props;
  const cameraRef = useRef<ComponentRef<typeof MapboxCamera>>(null);
  const [start] = useState(() => stopAt(camera));
  const move = useCallback(
    (to: Camera) =>
      cameraRef.current?.setCamera({
        ...stopAt(to),
        animationMode: to.atOnce ? 'none' : 'easeTo',
        animationDuration: travelTime(to),
      }),
    [],
  );
  useEffect(() => {
    move(camera);
  }, [camera, move]);

  const bottom = covered + space.sm;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      // A surface view on Android ignores the clipping and the motion of a sheet around it.
      surfaceView={false}
      localizeLabels={{ locale }}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      attributionEnabled
      logoPosition={{ bottom, left: space.sm }}
      attributionPosition={{ bottom, right: space.sm }}
      onPress={({ geometry }) => onPress?.(fromPosition(geometry.coordinates))}
      onCameraChanged={({ properties }) => onMove?.(lookAt(fromPosition(properties.center), properties.zoom))}
    >
      <MapboxCamera
        ref={cameraRef}
        defaultSettings={start}
        minZoomLevel={ZOOM.least}
        maxZoomLevel={ZOOM.most}
      />
      <Images images={PINS} />
      <MapboxPlaces places={places} onPick={onPick} move={move} />
      {origin && (
        <ShapeSource id="origin" shape={{ type: 'Point', coordinates: toPosition(origin) }}>
          <CircleLayer
            id="originDot"
            style={{ ...RIMMED, circleColor: tones.info.ink, circleRadius: space.sm }}
          />
        </ShapeSource>
      )}
      {selected && (
        <ShapeSource id="selected" shape={toMarkers([selected])}>
          <SymbolLayer id="selectedPin" style={{ ...PIN_STYLE, iconSize: PIN.selectedScale / PIN.density }} />
        </ShapeSource>
      )}
    </MapView>
  );
}
