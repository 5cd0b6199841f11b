export interface OfficeCallables {}

export type OfficeRefusal = never;
