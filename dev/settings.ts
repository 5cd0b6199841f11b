import type { Settings } from '../src/domain/settings';

export const PROJECT_ID = 'demo-zveno';
export const PORTS = {
  app: 8081,
  site: 8090,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
} as const;
export const APP_URL = `http://localhost:${PORTS.app}`;
export const SITE_URL = `http://localhost:${PORTS.site}`;

const REGION = 'europe-west1';
export const FUNCTIONS_URL = `http://127.0.0.1:${PORTS.functions}/${PROJECT_ID}/${REGION}`;

/** Points the Admin SDK and the tools at this machine, and keeps them from calling out. */
export const LOCAL_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo downloads its desktop debugger at each start.
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
};

export const sampleSettings: Settings = {
  team: {
    name: 'Sever',
    operatorName: 'Sever Team LLC',
    operatorAddress: '1 Primernaya St, Kazan',
    operatorEmail: 'privacy@team.example',
    retentionDays: 365,
    timeZone: 'Europe/Moscow',
  },
  links: {
    login: 'https://company.example/login',
    finance: 'https://company.example/finance',
    products: 'https://company.example/products',
    video: 'https://video.example/sever',
    photo: 'https://photo.example/sever',
    channel: 'https://messenger.example/sever',
    tollFree: '+78000001234',
  },
  firebase: { projectId: PROJECT_ID, apiKey: 'demo-key', appId: 'demo-app', region: REGION },
  appId: 'example.team.zveno.dev',
  pagesUrl: `${FUNCTIONS_URL}/pages`,
  mailFrom: 'support@team.example',
  appleTeamId: null,
  androidCertSha256: null,
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? null,
  nominatimUrl: null,
  sentryDsn: null,
  easProjectId: null,
};
