import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { PIN } from '@/components/map/markerLooks';
import { lookAt, ZOOM } from '@/domain/map/camera';
import { kindOf, toMarkers } from '@/domain/map/markers';
import type { Point } from '@/domain/map/point';
import { colors } from '@/styles/theme';
import type { MapViewProps } from '@/types/mapParts';

import { drawMarkers, moveTo, type OpenMap } from './drawMarkers';
import { originElement, pinElement } from './elements';
import type { Library } from './library';
import { gridImage, offlineStyle } from './style';

/** Stands in for Mapbox in a browser, with no token and no network. */
export function PreviewMap(props: MapViewProps): ReactElement {
  const { camera, places, selected, origin, covered = 0, locale, onPick, onPress, onMove } = props;
  const frame = useRef<HTMLDivElement>(null);
  const [open, setOpen] = useState<OpenMap | null>(null);
  const [drawn, setDrawn] = useState(false);

  const pressed = useEffectEvent(({ lat, lng }: Point) => onPress?.({ lat, lng }));
  const moved = useEffectEvent((map: MapLibre) => onMove?.(lookAt(map.getCenter(), map.getZoom())));
  const start = useEffectEvent(
    ({ maplibre, land }: Library, container: HTMLElement) =>
      new maplibre.Map({
        container,
        style: offlineStyle(land, locale),
        center: camera,
        zoom: camera.zoom,
        minZoom: ZOOM.least,
        maxZoom: ZOOM.most,
        dragRotate: false,
        renderWorldCopies: false,
        attributionControl: false,
        fadeDuration: 0,
      }),
  );

  useEffect(() => {
    let close: (() => void) | null = () => {};
    void import('./library').then(({ library }) => {
      if (!close || !frame.current) return;
      const map = start(library, frame.current);
      map.on('styleimagemissing', ({ id }) => map.addImage(id, gridImage()));
      map.on('click', ({ lngLat }) => pressed(lngLat));
      map.on('move', () => moved(map));
      map.on('style.load', () => setOpen({ map, maplibre: library.maplibre }));
      map.on('load', () => setDrawn(true));
      close = () => map.remove();
    });
    return () => {
      close?.();
      close = null;
    };
  }, []);

  useEffect(() => {
    if (open) moveTo(open.map, camera);
  }, [open, camera]);

  useEffect(() => {
    const source = open?.map.getSource<GeoJSONSource>('places');
    if (!open || !source) return;
    source.setData(toMarkers(places));
    open.map.setLayoutProperty('labels', 'text-field', ['get', locale]);
    return drawMarkers(open, source, { places, locale, onPick });
  }, [open, places, locale, onPick]);

  useEffect(() => {
    if (!open) return;
    const { Marker } = open.maplibre;
    const marks = [
      origin && new Marker({ element: originElement() }).setLngLat(origin),
      selected &&
        new Marker({
          element: pinElement(kindOf(selected), null, PIN.selectedScale),
          anchor: 'bottom',
        }).setLngLat(selected),
    ];
    marks.forEach((mark) => mark?.addTo(open.map));
    return () => marks.forEach((mark) => mark?.remove());
  }, [open, origin, selected]);

  return (
    <>
      <div ref={frame} aria-busy={!drawn} style={FRAME} />
      <small style={{ ...CREDIT, bottom: covered }}>Stand-in map · Natural Earth, GeoNames</small>
    </>
  );
}

const FRAME: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  touchAction: 'none',
  cursor: 'grab',
};
const CREDIT: CSSProperties = {
  position: 'absolute',
  right: 0,
  padding: '2px 8px',
  font: '10px Roboto, system-ui, sans-serif',
  color: colors.text,
  pointerEvents: 'none',
};
