export interface BusinessChatCallables {}

export type BusinessChatRefusal = never;
