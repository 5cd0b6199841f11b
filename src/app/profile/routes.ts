import type { RouteOptions } from '../shell/routeOptions';

export type ProfileRoutes = { SignIn: undefined; EditProfile: undefined; Consent: undefined };

export const profileRoutes: RouteOptions<ProfileRoutes> = { SignIn: {}, EditProfile: {}, Consent: {} };
