import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen visible until the returned function is called. */
export function holdSplashScreen(): () => void {
  void preventAutoHideAsync();
  return hide;
}
