import type { RouteOptions } from '../shell/routeOptions';

export type BusinessChatRoutes = {};

export const businessChatRoutes: RouteOptions<BusinessChatRoutes> = {};
