import { useEffect, useReducer, useState } from 'react';

import { SECOND } from '@/domain/time';
import { getOrigin, isOnSiteOf } from '@/domain/web/address';
import {
  awaitsAnswer,
  nextPageState,
  openingAt,
  pageBeforeFailure,
  type PageFault,
} from '@/domain/web/pageState';
import { pagesStore } from '@/stores/pages';
import { addVisitedOrigin } from '@/stores/siteOrigins';
import type { PageViewHandle, PageViewProps } from '@/types/pageView';

import { useOnline, useOnReconnect } from '../useNetwork';
import { usePageLinks } from './usePageLinks';

const ANSWER_WAIT = 20 * SECOND;

interface WebPage {
  /** Changes when the view is to be made anew. */
  viewKey: number;
  view: Omit<PageViewProps, 'title'>;
  /** The page on show, or the one that failed. */
  url: string;
  progress: number;
  fault: PageFault | null;
  /** Each is null when there is nowhere to go. */
  goBack: (() => void) | null;
  goForward: (() => void) | null;
  goToStart: (() => void) | null;
  reload: () => void;
  showFault: (fault: PageFault) => void;
}

/** A sheet's page. With `resume` it opens where the sheet for `start` was last left. */
export function useWebPage(start: string, resume: boolean): WebPage {
  const [handle, setHandle] = useState<PageViewHandle | null>(null);
  const [state, onEvent] = useReducer(nextPageState, start, () =>
    openingAt((resume && pagesStore.getState()[start]) || start),
  );
  const { url, failure, mount, requested } = state;
  const online = useOnline();
  const remount = (at: string): void => onEvent({ type: 'remounted', url: at });

  const waiting = awaitsAnswer(state);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => onEvent({ type: 'overdue' }), ANSWER_WAIT);
    return () => clearTimeout(timer);
  }, [waiting, requested, mount]);

  useOnReconnect(() => {
    if (failure?.fault === 'offline' || failure?.fault === 'silent') remount(failure.url);
  });

  // A bank's one-time payment page is no place to come back to, and nor is a page that failed.
  const beforeFailure = pageBeforeFailure(state);
  const lastGood = failure ? beforeFailure : url;
  useEffect(() => {
    if (!lastGood || !isOnSiteOf(start, lastGood)) return;
    addVisitedOrigin(getOrigin(lastGood));
    if (resume) pagesStore.setState({ [start]: lastGood });
  }, [resume, start, lastGood]);

  const links = usePageLinks({
    currentUrl: url,
    requested,
    load: (next) => handle?.load(next),
    onRequested: (next) => onEvent({ type: 'requested', url: next }),
  });

  const shown = failure?.url ?? url;
  const inHistory = (possible: boolean, step: 'goBack' | 'goForward'): (() => void) | null =>
    possible && !failure ? () => handle?.[step]() : null;
  return {
    viewKey: mount.count,
    view: { ref: setHandle, source: mount.source, onEvent, ...links },
    url: shown,
    progress: failure ? 1 : state.progress,
    fault: failure && (failure.fault === 'silent' && !online ? 'offline' : failure.fault),
    goBack: beforeFailure ? () => remount(beforeFailure) : inHistory(state.canGoBack, 'goBack'),
    goForward: inHistory(state.canGoForward, 'goForward'),
    goToStart: shown === start ? null : () => remount(start),
    reload: () => (failure || waiting ? remount(failure?.url ?? requested ?? url) : handle?.reload()),
    showFault: (fault) => onEvent({ type: 'failed', fault }),
  };
}
