import type { Screens } from '../routes';
import type { TrainingRoutes } from './routes';
import { TrainingScreen } from './TrainingScreen';

export const trainingScreens: Screens<keyof TrainingRoutes | 'Training'> = { Training: () => TrainingScreen };
