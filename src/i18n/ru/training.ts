import type * as english from '../en/training';
import type { Translated } from '../translated';

export const training: Translated<typeof english.training> = {};

export const trainingRefusals: typeof english.trainingRefusals = {};
