import { keep } from './keep';

export const newsStore = keep('news', 1, {});
