import type { TrainingRefusal } from '@/domain/training/contracts';

export const training = {};

export const trainingRefusals: Record<TrainingRefusal, string> = {};
