import type { RouteOptions } from '../shell/routeOptions';

export type TeamRoutes = {
  InvitationCode: undefined;
  Invitation: { code: string };
  InvitationOptions: undefined;
  FirstLineForm: undefined;
};

export const teamRoutes: RouteOptions<TeamRoutes> = {
  InvitationCode: {},
  Invitation: {},
  InvitationOptions: {},
  FirstLineForm: {},
};
