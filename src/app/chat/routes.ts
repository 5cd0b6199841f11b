import type { RouteOptions } from '../shell/routeOptions';

export type ChatRoutes = { SupportChat: undefined };

export const chatRoutes: RouteOptions<ChatRoutes> = { SupportChat: {} };
