import { createConnection } from 'node:net';

import { type Command, Option } from 'commander';

/** Firebase keeps ids that start so for its emulators: no real project has one. */
const EMULATED = 'demo-';
const DEFAULT_HOSTS = {
  FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
  FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
};

export const targetOptions = [
  new Option('--project <id>', 'the Firebase project to act on').env('GCLOUD_PROJECT'),
  new Option('--emulators', 'act on the emulators of `npm run dev`').implies({ project: `${EMULATED}zveno` }),
];

/** The Admin SDK would retry a stopped emulator for a minute, in silence. */
function stopIfDown(command: Command, host: string): void {
  const { hostname, port } = new URL(`http://${host}`);
  const probe = createConnection(Number(port), hostname, () => probe.destroy());
  probe.on('error', () => command.error(`No emulator answers at ${host}. Start them with \`npm run dev\`.`));
}

/** Points `db()` and `auth()` at the project that the command line names. There is no default project. */
export function connect(command: Command): void {
  const { project, emulators } = command.optsWithGlobals<{ project?: string; emulators?: boolean }>();
  if (!project) command.error('Say where to act: --project <id> or --emulators.');
  const emulated = project.startsWith(EMULATED);
  if (emulators && !emulated) command.error(`--emulators cannot be used with the real project ${project}.`);

  for (const [name, host] of Object.entries(DEFAULT_HOSTS)) {
    if (emulated) stopIfDown(command, (process.env[name] ??= host));
    else if (process.env[name]) command.error(`Unset ${name} to act on the real project ${project}.`);
  }
  if (emulated) process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GCLOUD_PROJECT = project;
  // Outranks the project that the credentials belong to.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: project });
}
