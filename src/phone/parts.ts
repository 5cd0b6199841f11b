import CookieManager from '@preeternal/react-native-cookie-manager';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import type { Parts } from '@/types/parts';

import { KeyboardAvoidingContainer, KeyboardScroll } from './keyboard';
import { mapParts } from './map/mapParts';
import { SiteStorageCleaner } from './SiteStorageCleaner';
import { WebPageView } from './WebPageView';

export const phoneParts: Parts = {
  ...mapParts,
  PageView: WebPageView,
  SiteStorageCleaner,
  KeyboardScroll,
  KeyboardAvoidingContainer,
  openUrl: (url) => openURL(url),
  // Android drops a separate `url`, so a link goes in the message.
  share: (message) => Share.share({ message }),
  clearCookies: () => CookieManager.clearAllStores(),
};
