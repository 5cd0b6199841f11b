import { useLocales } from 'expo-localization';

export function useLanguageCodes(): (string | null)[] {
  return useLocales().map(({ languageCode }) => languageCode);
}
