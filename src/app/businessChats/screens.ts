import type { Screens } from '../routes';
import { AddMembersScreen } from './AddMembersScreen';
import { BusinessChatScreen } from './BusinessChatScreen';
import { ChatDetailsScreen } from './ChatDetailsScreen';
import { NewChatScreen } from './NewChatScreen';
import type { BusinessChatRoutes } from './routes';

export const businessChatScreens: Screens<keyof BusinessChatRoutes> = {
  NewChat: () => NewChatScreen,
  BusinessChat: () => BusinessChatScreen,
  ChatDetails: () => ChatDetailsScreen,
  AddChatMembers: () => AddMembersScreen,
};
