import type { Screens } from '../routes';
import { ConsoleScreen } from './ConsoleScreen';
import { ErasureScreen } from './ErasureScreen';
import { PersonRequestsScreen } from './PersonRequestsScreen';
import { RequestScreen } from './RequestScreen';
import type { ConsoleRoutes } from './routes';

export const consoleScreens: Screens<keyof ConsoleRoutes> = {
  Console: () => ConsoleScreen,
  Request: () => RequestScreen,
  PersonRequests: () => PersonRequestsScreen,
  Erasure: () => ErasureScreen,
};
