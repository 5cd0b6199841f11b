import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { distanceKm, type Point } from '@/domain/map/point';

import { Copy } from '../Copy';

interface DistanceProps {
  from: Point | null;
  to: Point;
}

export function Distance({ from, to }: DistanceProps): ReactElement | null {
  const { t } = useTranslation();
  if (!from) return null;
  const [whole, tenth] = distanceKm(from, to).toFixed(1).split('.');
  return (
    <Copy variant="label" color="brandText">
      {t('map.km', { replace: { whole, tenth } })}
    </Copy>
  );
}
