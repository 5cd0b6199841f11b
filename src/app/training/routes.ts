import type { LinkKey } from '@/domain/links';
import type { Post } from '@/domain/training/news';

import type { RouteOptions } from '../shell/routeOptions';

export type TrainingRoutes = {
  Project: { id: string };
  /** With no post, it writes a new one. */
  PostEditor: { post?: Post };
  LinkEditor: { link: LinkKey };
};

export const trainingRoutes: RouteOptions<TrainingRoutes> = { Project: {}, PostEditor: {}, LinkEditor: {} };
