import type { ComponentType } from 'react';

import type { Locale } from '@/domain/locale';
import type { Camera } from '@/domain/map/camera';
import type { Place } from '@/domain/map/centre';
import type { Point } from '@/domain/map/point';

export interface MapViewProps {
  /** The map starts here, and moves whenever it is given another object. */
  camera: Camera;
  /** Drawn as clustered pins. */
  places: Place[];
  /** Drawn larger, over the rest. */
  selected?: Place | null;
  /** The point that distances are measured from. */
  origin?: Point | null;
  /** The height of what covers the map's foot. The map's credits stay above it. */
  covered?: number;
  locale: Locale;
  onPick?: (ids: string[]) => void;
  /** A tap beside every pin. */
  onPress?: (point: Point) => void;
  onMove?: (view: Camera) => void;
}

export interface MapParts {
  /** Null in a build with no map token. */
  MapView: ComponentType<MapViewProps> | null;
}
