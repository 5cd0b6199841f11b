import type { Screens } from '../routes';
import type { ChatRoutes } from './routes';
import { SupportChatScreen } from './SupportChatScreen';
import { SupportThreadScreen } from './SupportThreadScreen';

export const chatScreens: Screens<keyof ChatRoutes> = {
  SupportChat: () => SupportChatScreen,
  SupportThread: () => SupportThreadScreen,
};
