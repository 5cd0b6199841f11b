export interface AccountCallables {}

export type AccountRefusal = never;
