import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { useParts } from '@/contexts/PartsContext';
import { type Camera, lookAt } from '@/domain/map/camera';
import type { Place } from '@/domain/map/centre';
import { useMapFocus } from '@/hooks/map/useMapFocus';
import { useLocale } from '@/hooks/useLocale';
import type { MapViewProps } from '@/types/mapParts';

interface PlacesMapProps extends Pick<MapViewProps, 'places' | 'origin' | 'covered'> {
  picked: Place[];
}

/** The Map tab's map. It keeps a picked place clear of the sheet, and reopens where it was left. */
export function PlacesMap({ picked, ...shown }: PlacesMapProps): ReactElement | null {
  const locale = useLocale();
  const { MapView } = useParts();
  const { camera, pickedIds, look, leaveAt, pick } = useMapFocus();
  const [first] = picked;

  const moved = useRef<{ from: Camera; to: Camera } | null>(null);
  useEffect(() => () => void (moved.current && leaveAt(moved.current)), [leaveAt]);

  const bringAboveSheet = useEffectEvent(() => {
    if (!first) return;
    const onItsWay = camera.lat === first.lat && camera.lng === first.lng;
    const { zoom } = moved.current?.to ?? camera;
    look({ ...lookAt(first, onItsWay ? Math.max(zoom, camera.zoom) : zoom), covered: shown.covered });
  });
  useEffect(() => bringAboveSheet(), [pickedIds, first?.id, shown.covered]);

  return (
    MapView && (
      <MapView
        {...shown}
        camera={camera}
        selected={picked.length === 1 ? first : null}
        locale={locale}
        onPick={pick}
        onPress={() => pick([])}
        onMove={(to) => {
          moved.current = { from: camera, to };
        }}
      />
    )
  );
}
