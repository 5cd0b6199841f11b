import { startBackend } from '../dev/launcher/backend';
import { serveBuiltPreview } from '../dev/launcher/builtPreview';
import { checkPrerequisites, findChromium } from '../dev/launcher/prerequisites';
import { main, run } from '../dev/launcher/processes';
import { seedOnce } from '../dev/seed/seedOnce';

function once(start: () => Promise<void>) {
  let started: Promise<void> | undefined;
  return () => (started ??= start());
}

const emulators = once(async () => {
  await checkPrerequisites();
  await startBackend();
});

const preview = once(async () => {
  findChromium();
  await emulators();
  await Promise.all([seedOnce(), serveBuiltPreview()]);
});

const jest = (project: string) => run('jest', ['--selectProjects', project, '--maxWorkers', '2']);
const playwright = (project: string) => run('playwright', ['test', '--project', project]);

const CHECKS = {
  lint: () => run('npm', ['run', 'lint']),
  types: () => run('npm', ['run', 'typecheck']),
  domain: () => jest('domain'),
  screens: () => jest('screens'),
  rules: () => emulators().then(() => jest('rules')),
  functions: () => emulators().then(() => jest('functions')),
  acceptance: () => preview().then(() => playwright('acceptance')),
};
const STAGES = { ...CHECKS, screenshots: () => preview().then(() => playwright('screenshots')) };

main(async () => {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !Object.hasOwn(STAGES, name));
  if (unknown)
    throw new Error(`There is no stage "${unknown}". Choose from: ${Object.keys(STAGES).join(', ')}.`);
  for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
    const start = Date.now();
    await STAGES[name]();
    console.log(`✓ ${name}, ${Math.round((Date.now() - start) / 1000)} s\n`);
  }
});
