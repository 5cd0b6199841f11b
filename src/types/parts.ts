import type { ComponentType, Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

import type { MapParts } from './mapParts';
import type { PageViewProps, SiteStorageCleanerProps } from './pageView';

/** What only a phone can do. The entry hands these in, each as thin as the library beneath it. */
export interface Parts extends MapParts {
  PageView: ComponentType<PageViewProps>;
  /** Clears the localStorage, IndexedDB and caches of one origin, which `clearCookies` does not. */
  SiteStorageCleaner: ComponentType<SiteStorageCleanerProps>;
  /** Scrolls the focused field, and what follows it, clear of the keyboard. */
  KeyboardScroll: ComponentType<ScrollViewProps & { ref?: Ref<ScrollView> }>;
  /** Shrinks by the height that the keyboard covers. `keyboardVerticalOffset` is its parent's y in the window. */
  KeyboardAvoidingContainer: ComponentType<ViewProps & { keyboardVerticalOffset?: number }>;
  /** Hands an address to the system, and rejects when no app takes it. */
  openUrl: (url: string) => Promise<unknown>;
  /** Opens the share sheet. Its result tells nothing, since Android reports success at once. */
  share: (message: string) => Promise<unknown>;
  /** Logs the web sheets out of every site. */
  clearCookies: () => Promise<unknown>;
}
