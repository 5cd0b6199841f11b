import type { RouteOptions } from '../shell/routeOptions';

export type TeamRoutes = { InvitationCode: undefined };

export const teamRoutes: RouteOptions<TeamRoutes> = { InvitationCode: {} };
