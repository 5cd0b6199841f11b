export interface ConsoleCallables {}

export type ConsoleRefusal = never;
