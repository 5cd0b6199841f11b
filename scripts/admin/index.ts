import { existsSync } from 'node:fs';

import { Command } from 'commander';

import { targetOptions } from './connect';
import { exportConsents } from './exportConsents';
import { exportRequests } from './exportRequests';
import { importCentres } from './importCentres';
import { setLinks } from './setLinks';
import { grantSupport, listSupport, revokeSupport } from './supportRole';

const EXAMPLES = `
Examples:
  npm run admin -- --emulators list-support
  npm run admin -- --project my-team grant-support "+7 912 345-67-89"
  npm run admin -- --project my-team export-requests --status pending --out pending.csv

A real project needs credentials: run \`gcloud auth application-default login\`,
or set GOOGLE_APPLICATION_CREDENTIALS to a service account's key file.`;

if (existsSync('.env')) process.loadEnvFile();
// npm runs a script in the project's root, but a file is named from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('npm run admin --')
  .description('The operator’s commands for Zveno.')
  .addHelpText('after', EXAMPLES);
for (const option of targetOptions) program.addOption(option);
for (const command of [
  grantSupport,
  revokeSupport,
  listSupport,
  setLinks,
  exportRequests,
  exportConsents,
  importCentres,
]) {
  program.addCommand(command.configureHelp({ showGlobalOptions: true }));
}

program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
