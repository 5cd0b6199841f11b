import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import { CLEAR_STORAGE_HTML, CLEARED_MESSAGE } from '@/domain/web/clearStorageHtml';
import type { SiteStorageCleanerProps } from '@/types/pageView';

/** Android's WebView API for this is not exposed by the library. `baseUrl` runs the page in `origin` offline. */
export function SiteStorageCleaner({ origin, onCleared, onFailed }: SiteStorageCleanerProps): ReactElement {
  return (
    <WebView
      source={{ html: CLEAR_STORAGE_HTML, baseUrl: origin }}
      originWhitelist={['*']}
      onMessage={({ nativeEvent }) => (nativeEvent.data === CLEARED_MESSAGE ? onCleared() : onFailed())}
    />
  );
}
