import type { RouteOptions } from '../shell/routeOptions';

export type BusinessChatRoutes = {
  NewChat: undefined;
  /** The title stands in the header until the chat has loaded. */
  BusinessChat: { chatId: string; title: string };
  ChatDetails: { chatId: string };
  AddChatMembers: { chatId: string };
};

export const businessChatRoutes: RouteOptions<BusinessChatRoutes> = {
  NewChat: {},
  BusinessChat: {},
  ChatDetails: {},
  AddChatMembers: {},
};
