export interface TrainingCallables {}

export type TrainingRefusal = never;
