import type { Point } from '@/domain/map/point';
import type { Edited } from '@/hooks/offices/useCentreEditor';

import type { RouteOptions } from '../shell/routeOptions';

export type OfficeRoutes = {
  AddOffice: undefined;
  OfficeSent: Point & { id: string };
  OfficeReview: { id: string };
  CentreEditor: Edited;
};

export const officeRoutes: RouteOptions<OfficeRoutes> = {
  AddOffice: {},
  OfficeSent: { animation: 'fade' },
  OfficeReview: {},
  CentreEditor: {},
};
