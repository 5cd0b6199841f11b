import { OVERLAY, type RouteOptions } from '../shell/routeOptions';

export type HomeRoutes = {
  /** With `resume`, the sheet opens at the page where it was last left. */
  WebSheet: { url: string; title: string; resume?: boolean };
  CallSupport: undefined;
};

export const homeRoutes: RouteOptions<HomeRoutes> = {
  // A screen of the stack, since a web view in a bottom sheet does not scroll on Android.
  WebSheet: { ...OVERLAY, animation: 'fade_from_bottom' },
  CallSupport: OVERLAY,
};
