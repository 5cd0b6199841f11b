import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewError, WebViewErrorEvent } from 'react-native-webview/lib/WebViewTypes';

import type { PageFault } from '@/domain/web/pageState';
import type { PageViewProps } from '@/types/pageView';

/** An address outside the list never reaches the link policy, so everything is let through to it. */
const EVERY_ORIGIN = ['*'];

// Android's WebViewClient.ERROR_* codes, then iOS's NSURLError* codes.
const CERTIFICATE_CODES = [-11, -1200, -1201, -1202, -1203, -1204, -1205, -1206];
const SILENCE_CODES = [-6, -8, -1001, -1004];
const SERVER_CODES = [-9, -1007, -1011];
const UNSUPPORTED_SCHEME = -10;

function faultOf({ code, description }: WebViewError): PageFault {
  if (CERTIFICATE_CODES.includes(code) || description.startsWith('SSL error')) return 'certificate';
  if (SERVER_CODES.includes(code)) return 'server';
  return SILENCE_CODES.includes(code) ? 'silent' : 'offline';
}

/** The cookie props keep their defaults: with any other, a site's login stops lasting. */
export function WebPageView({
  ref,
  source,
  onRequest,
  onOpenWindow,
  onDownload,
  onEvent,
}: PageViewProps): ReactElement {
  const { t } = useTranslation();
  const view = useRef<WebView>(null);
  const start = useMemo(() => ({ uri: source }), [source]);
  const android = Platform.OS === 'android';

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => view.current?.goBack(),
      goForward: () => view.current?.goForward(),
      reload: () => view.current?.reload(),
      load: (url) => view.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`),
    }),
    [],
  );

  const onError = (event: WebViewErrorEvent): void => {
    // The sheet draws the error, not the library.
    event.preventDefault();
    const error = event.nativeEvent;
    if (error.code === UNSUPPORTED_SCHEME) {
      // The policy answered after Android's 250 ms, and the view tried to load another app's link.
      view.current?.goBack();
      onOpenWindow(error.url);
      return;
    }
    // On iOS the event holds the page on show, not the one that failed.
    onEvent({ type: 'failed', fault: faultOf(error), url: android ? error.url : undefined });
  };

  return (
    <WebView
      ref={view}
      source={start}
      originWhitelist={EVERY_ORIGIN}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      downloadingMessage={t('web.download.started')}
      lackPermissionToDownloadMessage={t('web.download.needsBrowser')}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => onRequest(url, isTopFrame !== false)}
      onOpenWindow={({ nativeEvent }) => onOpenWindow(nativeEvent.targetUrl)}
      onFileDownload={({ nativeEvent }) => onDownload(nativeEvent.downloadUrl)}
      // Android starts a load when the page is in the history; iOS, before it has asked the server.
      onLoadStart={({ nativeEvent }) => android && onEvent({ type: 'arrived', place: nativeEvent })}
      onLoad={({ nativeEvent }) => onEvent({ type: 'arrived', place: nativeEvent })}
      onLoadProgress={({ nativeEvent }) =>
        onEvent({ type: 'progressed', progress: nativeEvent.progress, place: nativeEvent })
      }
      onHttpError={({ nativeEvent }) =>
        onEvent({ type: 'answered', url: nativeEvent.url, status: nativeEvent.statusCode })
      }
      onError={onError}
      onLoadSubResourceError={({ nativeEvent }) => onEvent({ type: 'distrusted', url: nativeEvent.url })}
      onContentProcessDidTerminate={() => onEvent({ type: 'processDied' })}
      onRenderProcessGone={() => onEvent({ type: 'processDied' })}
    />
  );
}
