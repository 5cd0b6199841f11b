import { useState } from 'react';

import type { City } from '@/domain/cities/cities';
import type { Point } from '@/domain/map/point';

import { type PositionFault, usePosition } from './usePosition';

export interface Nearest {
  /** The device's position or a city. It is never stored or sent. */
  origin: Point | City | null;
  setOrigin: (origin: Point | City | null) => void;
  locating: boolean;
  locate: () => void;
  /** Why the city search is open, or null while it is closed. */
  citySearch: PositionFault | 'chosen' | null;
  openCitySearch: () => void;
  closeCitySearch: () => void;
}

/** Where distances are measured from. Every failure to find the device leads to the city search. */
export function useNearest(onOrigin: (origin: Point) => void): Nearest {
  const [origin, keepOrigin] = useState<Nearest['origin']>(null);
  const [citySearch, setCitySearch] = useState<Nearest['citySearch']>(null);
  const setOrigin = (chosen: Nearest['origin']): void => {
    keepOrigin(chosen);
    setCitySearch(null);
    if (chosen) onOrigin(chosen);
  };
  const { locating, locate, abandon } = usePosition(setOrigin, setCitySearch);
  return {
    origin,
    setOrigin,
    locating,
    locate,
    citySearch,
    openCitySearch: () => {
      abandon();
      setCitySearch('chosen');
    },
    closeCitySearch: () => setCitySearch(null),
  };
}
