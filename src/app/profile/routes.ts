import type { RouteOptions } from '../shell/routeOptions';

export type ProfileRoutes = Record<
  'SignIn' | 'EditProfile' | 'Consent' | 'DeleteAccount' | 'About',
  undefined
>;

export const profileRoutes: RouteOptions<ProfileRoutes> = {
  SignIn: {},
  EditProfile: {},
  Consent: {},
  DeleteAccount: {},
  About: {},
};
