import type { RouteOptions } from '../shell/routeOptions';

export type OfficeRoutes = { AddOffice: undefined };

export const officeRoutes: RouteOptions<OfficeRoutes> = { AddOffice: {} };
