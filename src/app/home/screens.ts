import type { Screens } from '../routes';
import { CallSupportScreen } from './CallSupportScreen';
import type { HomeRoutes } from './routes';
import { WebSheetScreen } from './WebSheetScreen';

export const homeScreens: Screens<keyof HomeRoutes> = {
  WebSheet: () => WebSheetScreen,
  CallSupport: () => CallSupportScreen,
};
