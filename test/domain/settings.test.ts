import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describeApp } from '@/config/describeApp';
import { readSettings } from '@/config/readSettings';

const example = parseEnv(readFileSync('.env.example', 'utf8')) as Record<string, string>;

test('a build stops, naming each setting that is missing or wrong', () => {
  const environment = {
    ...example,
    ZVENO_TEAM_NAME: ' ',
    ZVENO_LINK_LOGIN: 'http://example.org',
    ZVENO_TIME_ZONE: 'Moscow',
  };
  for (const fault of [
    'ZVENO_TEAM_NAME is missing',
    'ZVENO_LINK_LOGIN cannot be "http://example.org"',
    'ZVENO_TIME_ZONE cannot be "Moscow"',
  ]) {
    expect(() => readSettings(environment)).toThrow(fault);
  }
});

const FINGERPRINT = Array(32).fill('A1').join(':');

describe.each([
  ['ZVENO_MAIL_FROM', 'Команда <help@example.org>', 'Команда'],
  ['ZVENO_MAIL_FROM', 'help@example.org', 'help@example'],
  ['ZVENO_APPLE_TEAM_ID', 'A1B2C3D4E5', 'A1B2C3D4E5.org.example.zveno'],
  ['ZVENO_ANDROID_CERT_SHA256', `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`, FINGERPRINT.slice(0, 59)],
  ['ZVENO_MAPBOX_TOKEN', 'pk.public', 'sk.secret'],
  ['ZVENO_NOMINATIM_URL', 'http://geo.example.org:8080/osm/', 'geo.example.org'],
  ['ZVENO_SENTRY_DSN', 'https://key@sentry.example.org/7', 'https://sentry.example.org/projects/zveno'],
  ['ZVENO_EAS_PROJECT_ID', '3f2b8c1e-5d4a-4b6f-9c7e-1a2b3c4d5e6f', '@team/zveno'],
])('%s', (name, valid, invalid) => {
  test(`accepts ${valid}`, () => {
    expect(Object.values(readSettings({ ...example, [name]: ` ${valid} ` }))).toContain(valid);
  });

  test(`rejects ${invalid}`, () => {
    expect(() => readSettings({ ...example, [name]: invalid })).toThrow(`${name} cannot be`);
  });
});

test('.env.example lists every setting that is read', () => {
  const read = new Set(readFileSync('src/config/readSettings.ts', 'utf8').match(/ZVENO_\w+/g));
  expect(Object.keys(example).sort()).toEqual([...read].sort());
});

test('one host setting gives the links and both platforms’ app links', () => {
  const settings = readSettings({ ...example, ZVENO_LINK_HOST: 'go.example.org' });
  const { ios, android } = describeApp(settings, '.');
  expect(settings.pagesUrl).toBe('https://go.example.org');
  expect(ios.associatedDomains).toEqual(['applinks:go.example.org']);
  expect(android.intentFilters).toMatchObject([{ autoVerify: true, data: [{ host: 'go.example.org' }] }]);
});

test.each(['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])(
  'iOS has the %s text that the web view needs, in both languages',
  (name) => {
    const { ios, locales } = describeApp(readSettings(example), '.');
    const key = `NS${name}UsageDescription`;
    expect(ios.infoPlist[key]).toMatch(/company site/);
    expect(locales.ru).toMatchObject({ ios: { [key]: expect.stringMatching(/сайте компании/) } });
  },
);

describe('the config that Expo resolves for a build', () => {
  let config;
  beforeAll(() => {
    const env = {
      ...process.env,
      ...example,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
    };
    config = JSON.parse(
      execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env, encoding: 'utf8' }),
    );
  });

  test('keeps unset settings null', () => {
    expect(JSON.parse(config.extra.settingsJson)).toMatchObject({ mapboxToken: null, sentryDsn: null });
  });

  test('declares only the iOS permissions in use', () => {
    const permissionKeys = Object.keys(config.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(permissionKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // Added by expo-dev-launcher, which removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('requests only the Android permissions in use', () => {
    const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });
});
