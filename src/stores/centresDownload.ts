import { create } from 'zustand';

/** `receiving` is true between the pages of a download that is making progress. */
export const centresDownloadStore = create<{ receiving: boolean }>(() => ({ receiving: false }));
