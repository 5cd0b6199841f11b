import type { RouteOptions } from '../shell/routeOptions';

export type ChatRoutes = {
  SupportChat: undefined;
  /** Another person's thread, for an agent. */
  SupportThread: { chatId: string };
};

export const chatRoutes: RouteOptions<ChatRoutes> = { SupportChat: {}, SupportThread: {} };
