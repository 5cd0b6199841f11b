import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { searchCities } from '@/domain/cities/cities';
import { type Camera, lookAt, ZOOM } from '@/domain/map/camera';
import { formatPoint, type Point, readPoint, tidyPoint } from '@/domain/map/point';
import { type PinStart, pinState, startAt, startNear } from '@/domain/offices/pin';

import { usePosition } from '../map/usePosition';

export interface PinPlacing {
  camera: Camera;
  state: ReturnType<typeof pinState>;
  /** Null while the pin stands where nobody chose, or is seen from too far to be exact. */
  pin: Point | null;
  onMove: (view: Camera) => void;
  zoomBy: (steps: number, towards?: Point) => void;
  /** A town or coordinates to go to. */
  typed: string;
  understood: boolean;
  type: (text: string) => void;
  locating: boolean;
  locate: () => void;
}

/** The pin stays in the middle of the map, and the map moves under it. */
export function usePinPlacing(first: PinStart): PinPlacing {
  const { t } = useTranslation();
  const [start, setStart] = useState(first);
  const [camera, setCamera] = useState(first.camera);
  const [view, setView] = useState(first.camera);
  const [search, setSearch] = useState({ typed: '', understood: true });

  const type = (typed: string): void => {
    const point = readPoint(typed);
    const [town] = point || !typed.trim() ? [] : searchCities(typed, 1);
    const found = point ? startAt(point) : town && startNear(town);
    setSearch({ typed, understood: Boolean(found) || !typed.trim() });
    if (!found) return;
    setStart(found);
    // With no flight, or the pin could be confirmed halfway there.
    setCamera({ ...found.camera, atOnce: true });
    setView(found.camera);
  };
  const { locating, locate } = usePosition(
    (point) => type(formatPoint(point)),
    (fault) => showToast(t(`map.position.${fault}`), 'error'),
  );

  const state = pinState(start, view);
  return {
    ...search,
    camera,
    state,
    pin: state === 'exact' || state === 'chosen' ? tidyPoint(view) : null,
    onMove: setView,
    zoomBy: (steps, towards = view) =>
      setCamera({
        ...lookAt(towards, Math.max(ZOOM.least, Math.min(ZOOM.most, view.zoom + steps))),
        atOnce: true,
      }),
    type,
    locating,
    locate,
  };
}
