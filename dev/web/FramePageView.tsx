import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { PagePlace } from '@/domain/web/pageState';
import type { PageViewProps } from '@/types/pageView';

import { BAD_CERTIFICATE, localAddress, type PageMessage } from '../site/addresses';

interface Visit {
  history: string[];
  at: number;
  /** Tells a reload from the visit before it. */
  count: number;
}

function placeOf({ history, at }: Visit): PagePlace {
  return { url: history[at] ?? '', canGoBack: at > 0, canGoForward: at < history.length - 1 };
}

/**
 * A frame in place of the phone's web view. A frame shows its parent neither its history nor its
 * failures, so the history is kept here, and a sample page is asked for its status before it is shown.
 */
export function FramePageView({
  ref,
  source,
  title,
  onRequest,
  onOpenWindow,
  onEvent,
}: PageViewProps): ReactElement | null {
  const frame = useRef<HTMLIFrameElement>(null);
  const [visit, setVisit] = useState<Visit>({ history: [source], at: 0, count: 0 });
  const [shown, setShown] = useState<Visit | null>(null);

  const step = (by: number): void =>
    setVisit((last) => ({ ...last, at: last.at + by, count: last.count + 1 }));
  const load = (url: string): void => {
    setVisit(({ history, at, count }) =>
      history[at] === url
        ? { history, at, count: count + 1 }
        : { history: [...history.slice(0, at + 1), url], at: at + 1, count: count + 1 },
    );
  };
  useImperativeHandle(
    ref,
    () => ({
      goBack: () => step(-1),
      goForward: () => step(1),
      reload: () => step(0),
      load,
    }),
    [],
  );

  const onMessage = useEffectEvent(({ source: sender, data }: MessageEvent<PageMessage>) => {
    if (sender !== frame.current?.contentWindow) return;
    if (data.kind === 'window') onOpenWindow(data.url);
    if (data.kind === 'link' && onRequest(data.url, true)) load(data.url);
  });
  useEffect(() => {
    const listening = new AbortController();
    window.addEventListener('message', (event) => onMessage(event), listening);
    return () => listening.abort();
  }, []);

  const tell = useEffectEvent(onEvent);
  useEffect(() => {
    const place = placeOf(visit);
    const { url } = place;
    const local = localAddress(url);
    const asking = new AbortController();
    tell({ type: 'progressed', progress: 0.1, place });
    (local ? fetch(local, { method: 'HEAD', signal: asking.signal }) : Promise.resolve({ status: 200 })).then(
      ({ status }) => {
        if (status === BAD_CERTIFICATE) return tell({ type: 'failed', fault: 'certificate', url });
        tell({ type: 'answered', url, status });
        tell({ type: 'progressed', progress: 0.6, place });
        setShown(visit);
      },
      () => asking.signal.aborted || tell({ type: 'failed', fault: 'offline', url }),
    );
    return () => asking.abort();
  }, [visit]);

  if (!shown) return null;
  const place = placeOf(shown);
  const onLoad = (): void => {
    onEvent({ type: 'progressed', progress: 1, place });
    onEvent({ type: 'arrived', place });
  };
  return (
    <iframe
      key={shown.count}
      ref={frame}
      title={title}
      src={localAddress(place.url) ?? place.url}
      onLoad={onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
