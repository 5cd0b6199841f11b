import { browserLocalPersistence } from 'firebase/auth';
import { ScrollView, View } from 'react-native';

import { createCore } from '@/createCore';
import { connectFirebase } from '@/services/backend';

import { onEmulators } from '../emulators';
import { FramePageView } from './FramePageView';
import { mapParts } from './map/mapParts';
import { SiteStorageCleaner } from './SiteStorageCleaner';
import { showIncomingSms } from './smsBanner';
import { clearCookies, openUrl, share } from './system';

showIncomingSms();
// expo-linking takes each window message for a new arrival of the page's address, so a used link is cleared.
addEventListener('pointerdown', () => history.replaceState(null, '', '/'));

export const core = createCore({
  connect: () => onEmulators(connectFirebase(browserLocalPersistence)),
  parts: {
    ...mapParts,
    PageView: FramePageView,
    SiteStorageCleaner,
    KeyboardScroll: ScrollView,
    KeyboardAvoidingContainer: View,
    openUrl,
    share,
    clearCookies,
  },
});
