import type { RouteOptions } from '../shell/routeOptions';

export type ConsoleRoutes = { Console: undefined };

export const consoleRoutes: RouteOptions<ConsoleRoutes> = { Console: {} };
