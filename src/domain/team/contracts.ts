export interface TeamCallables {}

export type TeamRefusal = never;
