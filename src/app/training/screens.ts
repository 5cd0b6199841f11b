import type { Screens } from '../routes';
import { LinkEditorScreen } from './LinkEditorScreen';
import { PostEditorScreen } from './PostEditorScreen';
import { ProjectScreen } from './ProjectScreen';
import type { TrainingRoutes } from './routes';
import { TrainingScreen } from './TrainingScreen';

export const trainingScreens: Screens<keyof TrainingRoutes | 'Training'> = {
  Training: () => TrainingScreen,
  Project: () => ProjectScreen,
  PostEditor: () => PostEditorScreen,
  LinkEditor: () => LinkEditorScreen,
};
