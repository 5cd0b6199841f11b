import type { RouteOptions } from '../shell/routeOptions';

export type ConsoleRoutes = {
  Console: undefined;
  Request: { id: string };
  PersonRequests: { uid: string; name: string };
  Erasure: { phone?: string };
};

export const consoleRoutes: RouteOptions<ConsoleRoutes> = {
  Console: {},
  Request: {},
  PersonRequests: {},
  Erasure: {},
};
