import { create } from 'zustand';

/** `isDownloading` is true between the pages of a download that is making progress. */
export const centresDownloadStore = create<{ isDownloading: boolean }>(() => ({ isDownloading: false }));
