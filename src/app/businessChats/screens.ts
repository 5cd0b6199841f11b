import type { Screens } from '../routes';
import type { BusinessChatRoutes } from './routes';

export const businessChatScreens: Screens<keyof BusinessChatRoutes> = {};
