import type { Screens } from '../routes';
import type { ChatRoutes } from './routes';
import { SupportChatScreen } from './SupportChatScreen';

export const chatScreens: Screens<keyof ChatRoutes> = { SupportChat: () => SupportChatScreen };
