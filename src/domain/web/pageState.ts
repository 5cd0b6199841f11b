import { hostOf } from './address';

export type PageFault = 'offline' | 'server' | 'certificate' | 'silent' | 'crashed' | 'staleStorage';

export interface PagePlace {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

export type PageEvent =
  /** The top frame was allowed to go to an address. */
  | { type: 'requested'; url: string }
  | { type: 'progressed'; progress: number; place: PagePlace }
  /** A page, or a route of a single-page site, is on show. On Android a failure may still follow. */
  | { type: 'arrived'; place: PagePlace }
  | { type: 'answered'; url: string; status: number }
  /** With no address, the one last requested failed. */
  | { type: 'failed'; fault: PageFault; url?: string }
  /** Android reports a followed link's bad certificate as if it were a picture's. */
  | { type: 'distrusted'; url: string }
  /** The sheet has waited long enough, though the view is still trying. */
  | { type: 'overdue' }
  | { type: 'processDied' }
  | { type: 'remounted'; url: string };

interface PageState extends PagePlace {
  /** The view is made anew when `count` changes, and at no other time is it given an address. */
  mount: { count: number; source: string };
  requested: string | null;
  progress: number;
  failure: { fault: PageFault; url: string; overdue?: boolean } | null;
  /** The page that was on show before the current one. */
  previous: string | null;
  /** The page at which the view was last made anew after its process died. */
  revivedAt: string | null;
}

/** Both web views report this much progress before the server has sent a byte. */
const BEFORE_FIRST_BYTE = 0.1;

export function openingAt(url: string): PageState {
  return {
    mount: { count: 0, source: url },
    url,
    canGoBack: false,
    canGoForward: false,
    requested: null,
    progress: BEFORE_FIRST_BYTE,
    failure: null,
    previous: null,
    revivedAt: null,
  };
}

// Android's progress is a float, in which 0.1 is a little more than 0.1.
const isUnanswered = (progress: number): boolean => progress < BEFORE_FIRST_BYTE + 0.005;

export function awaitsAnswer({ failure, progress }: PageState): boolean {
  return !failure && isUnanswered(progress);
}

/** Where Back leads from an error: the last page that did open. */
export function pageBeforeFailure({ failure, url, previous }: PageState): string | null {
  if (!failure) return null;
  return failure.url === url ? previous : url;
}

function movedTo(state: PageState, { url, canGoBack, canGoForward }: PagePlace): PageState {
  // A late answer ends the silence. Any other failure stays: the view reports its error page as a success.
  const failure = state.failure?.overdue ? null : state.failure;
  const moved = hostOf(url) !== '' && url !== state.url && !failure && { url, previous: state.url };
  return { ...state, ...moved, canGoBack, canGoForward, failure };
}

function failedAt(state: PageState, fault: PageFault, url?: string): PageState {
  return { ...state, progress: 1, failure: { fault, url: url ?? state.requested ?? state.url } };
}

function remountedAt(state: PageState, url: string): PageState {
  const previous = url === state.failure?.url ? pageBeforeFailure(state) : null;
  return { ...openingAt(url), previous, mount: { count: state.mount.count + 1, source: url } };
}

export function nextPageState(state: PageState, event: PageEvent): PageState {
  switch (event.type) {
    case 'requested':
      return hostOf(event.url) ? { ...state, requested: event.url } : state;
    case 'progressed':
      return {
        ...(isUnanswered(event.progress) ? state : movedTo(state, event.place)),
        progress: event.progress,
      };
    case 'arrived':
      return {
        ...movedTo(state, event.place),
        requested: null,
        progress: isUnanswered(state.progress) ? 1 : state.progress,
      };
    case 'answered':
      // A 401, 403 or 404 may be the site's own login page.
      return event.status >= 500 ? failedAt(state, 'server', event.url) : state;
    case 'failed':
      return failedAt(state, event.fault, event.url);
    case 'overdue':
      return { ...state, failure: { fault: 'silent', url: state.requested ?? state.url, overdue: true } };
    case 'distrusted':
      return event.url === (state.requested ?? state.url) ? failedAt(state, 'certificate', event.url) : state;
    case 'processDied':
      // Once is the system saving memory. Twice at one page is that page, and reviving it would loop.
      if (state.revivedAt === state.url) return failedAt(state, 'crashed', state.url);
      return { ...remountedAt(state, state.url), revivedAt: state.url };
    case 'remounted':
      return remountedAt(state, event.url);
  }
}
