import Ionicons from '@expo/vector-icons/Ionicons';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen visible. Returns a function that hides it once the bundled icon font is loaded. */
export function holdSplashScreen(): () => void {
  void preventAutoHideAsync();
  const fontLoaded = Ionicons.loadFont();
  return () => void fontLoaded.finally(hide);
}
