import type { ExpoConfig } from 'expo/config';

import type { Settings } from '../domain/settings';
import { permissions as english } from '../i18n/en/permissions';
import { permissions as russian } from '../i18n/ru/permissions';
import { colors } from '../styles/theme/colors';

/** The Expo config. `assets` is the path to the pictures from the folder that Expo starts in. */
export function describeApp(settings: Settings, assets: string): ExpoConfig {
  const { hostname } = new URL(settings.pagesUrl);
  return {
    name: 'Zveno',
    slug: 'zveno',
    scheme: 'zveno',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: `${assets}/icon.png`,
    locales: { en: { ios: english }, ru: { ios: russian } },
    ios: {
      bundleIdentifier: settings.appId,
      associatedDomains: [`applinks:${hostname}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...english, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: settings.appId,
      // A backup would carry drafts and the session to another phone.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: `${assets}/adaptive-icon.png`, backgroundColor: colors.brand },
      blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
        (name) => `android.permission.${name}`,
      ),
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: hostname, pathPrefix: '/invite/' }],
        },
      ],
    },
    plugins: [
      ['expo-splash-screen', { image: `${assets}/mark.png`, imageWidth: 140, backgroundColor: colors.brand }],
      ['expo-localization', { supportedLocales: ['en', 'ru'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: english.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      '@react-native-vector-icons/ionicons',
      '@rnmapbox/maps',
      '@sentry/react-native/expo',
    ],
    extra: {
      // A JSON string, because Expo's config serializer converts null to {}. nominatimUrl is server-only.
      settingsJson: JSON.stringify({ ...settings, nominatimUrl: null }),
      eas: { projectId: settings.easProjectId ?? undefined },
      // Suppresses Expo Router's message about src/app.
      router: { root: 'src' },
    },
  };
}
