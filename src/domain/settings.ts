import type { LinkKey } from './links';

/** Who runs this copy of Zveno. The consent text names them. */
export interface Team {
  name: string;
  operatorName: string;
  operatorAddress: string;
  operatorEmail: string;
  /** How long a decided request is kept. */
  retentionDays: number;
  /** The zone whose midnight resets the daily limits. */
  timeZone: string;
}

interface FirebaseProject {
  projectId: string;
  apiKey: string;
  appId: string;
  region: string;
}

/** What the app and the functions are built with. Nothing here is secret. */
export interface Settings {
  team: Team;
  links: Record<LinkKey, string>;
  firebase: FirebaseProject;
  /** The iOS bundle identifier and the Android package. */
  appId: string;
  /** Where the `pages` function answers, with no closing slash. Invitation links start with it. */
  pagesUrl: string;
  mailFrom: string;
  appleTeamId: string | null;
  androidCertSha256: string | null;
  mapboxToken: string | null;
  nominatimUrl: string | null;
  sentryDsn: string | null;
  easProjectId: string | null;
}
