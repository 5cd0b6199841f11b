import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { WebSheetScreen } from '@/app/home/WebSheetScreen';
import { SiteStorageCleaner } from '@/phone/SiteStorageCleaner';
import { WebPageView } from '@/phone/WebPageView';
import { networkStore } from '@/stores/network';
import { pagesStore } from '@/stores/pages';
import { siteOriginsStore } from '@/stores/siteOrigins';

import { renderScreen } from './renderScreen';

// Only the native view is replaced. Its events pass through the library's own JavaScript for each platform.
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  Commands: {
    goBack: jest.fn(),
    goForward: jest.fn(),
    reload: jest.fn(),
    injectJavaScript: jest.fn(),
    loadUrl: jest.fn(),
  },
}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));
jest.mock('react-native-webview', () => ({
  get WebView() {
    return jest.requireActual(
      `react-native-webview/lib/WebView.${jest.requireActual('react-native').Platform.OS}.js`,
    ).default;
  },
}));

export const { Commands: commands } = jest.requireMock('react-native-webview/lib/RNCWebViewNativeComponent');
const { shouldStartLoadWithLockIdentifier } = jest.requireMock(
  'react-native-webview/lib/NativeRNCWebViewModule',
).default;

export const START = 'https://company.example/login';

export const nativeView = () => screen.UNSAFE_root.findAll((node) => 'onLoadingStart' in node.props)[0];

export async function emit(name: string, nativeEvent: object = {}) {
  let prevented = false;
  const event = {
    nativeEvent: { canGoBack: false, canGoForward: false, ...nativeEvent },
    persist: () => {},
    preventDefault: () => (prevented = true),
    isDefaultPrevented: () => prevented,
  };
  await act(async () => nativeView().props[name](event));
}

/** Asks as the native view does, and gives the answer that the library passed back to it. */
export async function request(url: string, more = {}) {
  shouldStartLoadWithLockIdentifier.mockClear();
  const asking = emit('onShouldStartLoadWithRequest', { url, lockIdentifier: 1, ...more });
  const answerAtOnce = shouldStartLoadWithLockIdentifier.mock.calls[0]?.[0];
  await asking;
  return answerAtOnce;
}

/** The events of a page that loads, in the platform's order. */
export async function load(url: string, history = {}) {
  const page = { url, ...history };
  await request(url);
  if (Platform.OS === 'ios') await emit('onLoadingStart', page);
  await emit('onLoadingProgress', { ...page, progress: Math.fround(0.1) });
  if (Platform.OS === 'android') await emit('onLoadingStart', page);
  await emit('onLoadingProgress', { ...page, progress: 1 });
  await emit('onLoadingFinish', page);
}

export function openSheet(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return renderScreen(WebSheetScreen, {
    params: { url: START, title: 'Login', resume: true },
    parts: { PageView: WebPageView, SiteStorageCleaner },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  pagesStore.reset();
  siteOriginsStore.reset();
  networkStore.setState({ online: true });
});
