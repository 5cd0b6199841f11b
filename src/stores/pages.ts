import { keep } from './keep';

/** The page where each web sheet was left, by the address that the sheet starts at. */
export const pagesStore = keep<Record<string, string | undefined>>('pages', 1, {});
