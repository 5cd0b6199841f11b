import type { RouteOptions } from '../shell/routeOptions';

export type TrainingRoutes = {};

export const trainingRoutes: RouteOptions<TrainingRoutes> = {};
