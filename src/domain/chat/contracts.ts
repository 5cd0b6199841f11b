export interface ChatCallables {}

export type ChatRefusal = never;
