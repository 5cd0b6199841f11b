import { useEffect, useRef, useState } from 'react';

import type { Point } from '@/domain/map/point';
import { findPosition, type PositionFault } from '@/services/map/position';

export type { PositionFault };

interface Position {
  locating: boolean;
  locate: () => void;
  /** Drops a search under way, so that its late answer undoes no newer choice. */
  abandon: () => void;
}

export function usePosition(
  onFound: (point: Point) => void,
  onFault: (fault: PositionFault) => void,
): Position {
  const [locating, setLocating] = useState(false);
  const search = useRef<Promise<unknown> | null>(null);
  // The answer may take seconds, and goes to the handlers of that moment.
  const handlers = useRef({ onFound, onFault });
  useEffect(() => {
    handlers.current = { onFound, onFault };
  });

  const abandon = (): void => {
    search.current = null;
    setLocating(false);
  };
  const locate = (): void => {
    if (search.current) return;
    setLocating(true);
    const started: Promise<void> = findPosition().then((answer) => {
      if (search.current !== started) return;
      abandon();
      if (typeof answer === 'string') handlers.current.onFault(answer);
      else handlers.current.onFound(answer);
    });
    search.current = started;
  };
  return { locating, locate, abandon };
}
