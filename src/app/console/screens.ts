import type { Screens } from '../routes';
import type { ConsoleRoutes } from './routes';
import { ConsoleScreen } from './ConsoleScreen';

export const consoleScreens: Screens<keyof ConsoleRoutes> = { Console: () => ConsoleScreen };
