import type { Ref } from 'react';

import type { PageEvent } from '@/domain/web/pageState';

export interface PageViewHandle {
  goBack: () => void;
  goForward: () => void;
  reload: () => void;
  /** Goes to an address as a link would, keeping the history. */
  load: (url: string) => void;
}

export interface PageViewProps {
  ref: Ref<PageViewHandle>;
  /** Read once. Where the page has gone since is told through `onEvent`. */
  source: string;
  title: string;
  /** Answers at once whether a frame may go to an address. */
  onRequest: (url: string, isTopFrame: boolean) => boolean;
  onOpenWindow: (url: string) => void;
  onDownload: (url: string) => void;
  onEvent: (event: PageEvent) => void;
}

export interface SiteStorageCleanerProps {
  origin: string;
  onCleared: () => void;
  onFailed: () => void;
}
