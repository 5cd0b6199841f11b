import { startBackend } from '../dev/launcher/backend';
import { exportWebBuild, serveWebBuild } from '../dev/launcher/builtPreview';
import { checkPrerequisites, findChromium } from '../dev/launcher/prerequisites';
import { main, run } from '../dev/launcher/processes';
import { seedOnce } from '../dev/seed/seedOnce';
import { PORTS } from '../dev/settings';

function memoize<Result>(task: () => Promise<Result>) {
  let result: Promise<Result> | undefined;
  return () => (result ??= task());
}

const startEmulators = memoize(async () => {
  await checkPrerequisites();
  await startBackend();
});

const buildPreview = memoize(() => exportWebBuild('dev'));

const startPreview = memoize(async () => {
  findChromium();
  await startEmulators();
  await seedOnce();
  await serveWebBuild(await buildPreview(), PORTS.app);
});

const runJest = (project: string) => run('jest', ['--selectProjects', project, '--maxWorkers', '2']);
const runPlaywright = (project: string) => run('playwright', ['test', '--project', project]);

const DEFAULT_STAGES = {
  lint: () => run('npm', ['run', 'lint']),
  types: () => run('npm', ['run', 'typecheck']),
  domain: () => runJest('domain'),
  screens: () => runJest('screens'),
  rules: () => startEmulators().then(() => runJest('rules')),
  functions: () => startEmulators().then(() => runJest('functions')),
  acceptance: () => startPreview().then(() => runPlaywright('acceptance')),
};
const STAGES = {
  ...DEFAULT_STAGES,
  screenshots: () => startPreview().then(() => runPlaywright('screenshots')),
};

main(async () => {
  const stageNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(DEFAULT_STAGES);
  const unknownName = stageNames.find((name) => !Object.hasOwn(STAGES, name));
  if (unknownName)
    throw new Error(`Unknown stage "${unknownName}". Expected one of: ${Object.keys(STAGES).join(', ')}.`);

  // The build runs beside the single-threaded stages. `startPreview` reports its failure.
  if (stageNames.includes('acceptance')) buildPreview().catch(() => {});

  for (const name of stageNames) {
    const startTime = Date.now();
    await STAGES[name]();
    console.log(`✓ ${name}, ${Math.round((Date.now() - startTime) / 1000)} s\n`);
  }
});
