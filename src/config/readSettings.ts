import { number, object, string, ValidationError } from 'yup';

import { emailField, httpsUrlField, phoneField } from '../domain/fields';
import type { Settings } from '../domain/settings';

const isTimeZone = (timeZone: string): boolean => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

const needed = string().trim().required();
const optional = string().trim().nullable().default(null);
const link = httpsUrlField();

const schema = object({
  ZVENO_TEAM_NAME: needed,
  ZVENO_OPERATOR_NAME: needed,
  ZVENO_OPERATOR_ADDRESS: needed,
  ZVENO_OPERATOR_EMAIL: emailField(),
  ZVENO_RETENTION_DAYS: number().integer().positive().default(365),
  ZVENO_TIME_ZONE: string().trim().default('Europe/Moscow').test(isTimeZone),
  ZVENO_LINK_LOGIN: link,
  ZVENO_LINK_FINANCE: link,
  ZVENO_LINK_PRODUCTS: link,
  ZVENO_LINK_VIDEO: link,
  ZVENO_LINK_PHOTO: link,
  ZVENO_LINK_CHANNEL: link,
  ZVENO_TOLL_FREE: phoneField('RU'),
  ZVENO_FIREBASE_PROJECT_ID: needed,
  ZVENO_FIREBASE_API_KEY: needed,
  ZVENO_FIREBASE_APP_ID: needed,
  ZVENO_FUNCTIONS_REGION: string().trim().default('europe-west1'),
  ZVENO_APP_ID: needed.matches(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i),
  ZVENO_LINK_HOST: needed.matches(/^[a-z0-9-]+(\.[a-z0-9-]+)+$/i),
  ZVENO_MAIL_FROM: optional.matches(/[^\s<]@\S+\.\S/),
  ZVENO_APPLE_TEAM_ID: optional.matches(/^[A-Z\d]{10}$/),
  ZVENO_ANDROID_CERT_SHA256: optional.matches(/^([\dA-F]{2}(:[\dA-F]{2}){31}([\s,;]+|$))+$/i),
  ZVENO_MAPBOX_TOKEN: optional.matches(/^pk\.\S+$/),
  ZVENO_NOMINATIM_URL: optional.matches(/^https?:\/\/\S+$/i),
  ZVENO_SENTRY_DSN: optional.matches(/^https?:\/\/\S+@\S+\/\d+$/i),
  ZVENO_EAS_PROJECT_ID: optional.matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i),
});

type Environment = Record<string, string | undefined>;

function check(environment: Environment): ReturnType<typeof schema.validateSync> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  try {
    return schema.validateSync(given, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const faults = error.inner.map(({ path = '' }) =>
      path in given ? `${path} cannot be "${given[path]}"` : `${path} is missing`,
    );
    throw new Error(`Fix these settings in .env (see .env.example):\n  ${[...new Set(faults)].join('\n  ')}`);
  }
}

/** Runs at build time, and stops the build naming each setting that is missing or wrong. */
export function readSettings(environment: Environment): Settings {
  const values = check(environment);
  return {
    team: {
      name: values.ZVENO_TEAM_NAME,
      operatorName: values.ZVENO_OPERATOR_NAME,
      operatorAddress: values.ZVENO_OPERATOR_ADDRESS,
      operatorEmail: values.ZVENO_OPERATOR_EMAIL,
      retentionDays: values.ZVENO_RETENTION_DAYS,
      timeZone: values.ZVENO_TIME_ZONE,
    },
    links: {
      login: values.ZVENO_LINK_LOGIN,
      finance: values.ZVENO_LINK_FINANCE,
      products: values.ZVENO_LINK_PRODUCTS,
      video: values.ZVENO_LINK_VIDEO,
      photo: values.ZVENO_LINK_PHOTO,
      channel: values.ZVENO_LINK_CHANNEL,
      tollFree: values.ZVENO_TOLL_FREE,
    },
    firebase: {
      projectId: values.ZVENO_FIREBASE_PROJECT_ID,
      apiKey: values.ZVENO_FIREBASE_API_KEY,
      appId: values.ZVENO_FIREBASE_APP_ID,
      region: values.ZVENO_FUNCTIONS_REGION,
    },
    appId: values.ZVENO_APP_ID,
    pagesUrl: `https://${values.ZVENO_LINK_HOST}`,
    mailFrom: values.ZVENO_MAIL_FROM ?? values.ZVENO_OPERATOR_EMAIL,
    appleTeamId: values.ZVENO_APPLE_TEAM_ID,
    androidCertSha256: values.ZVENO_ANDROID_CERT_SHA256,
    mapboxToken: values.ZVENO_MAPBOX_TOKEN,
    nominatimUrl: values.ZVENO_NOMINATIM_URL,
    sentryDsn: values.ZVENO_SENTRY_DSN,
    easProjectId: values.ZVENO_EAS_PROJECT_ID,
  };
}
