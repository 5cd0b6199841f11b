import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { main, run } from '../../dev/launcher/processes';
import { sampleAccounts } from '../../dev/sampleAccounts';
import { PROJECT_ID, sampleSettings, SITE_URL } from '../../dev/settings';
import { EXAMPLE_ENVIRONMENT, exportHermesBundle, PLATFORMS } from './exportHermesBundle';

const DEVELOPMENT_FOLDER = /^\/?(dev|test|bench)\//;
const DEVELOPMENT_TEXTS = [
  PROJECT_ID,
  SITE_URL,
  sampleSettings.links.login,
  ...Object.values(sampleAccounts).map(({ phone }) => phone),
];

function checkBundle(file: string, sources: string[], ownSource: string) {
  assert.ok(
    sources.includes(ownSource),
    `${file} does not list ${ownSource}, so its list of sources cannot be trusted`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_FOLDER.test(source)),
    [],
  );
  const content = readFileSync(file);
  assert.deepEqual(
    DEVELOPMENT_TEXTS.filter((text) => content.includes(text)),
    [],
  );
  console.log(
    `✓ ${file}: ${(content.length / 1e6).toFixed(2)} MB from ${sources.length} modules, none from dev/`,
  );
}

// Builds what a release ships, from the production entries and the example settings.
main(async () => {
  await run('npm', ['run', 'build:functions'], { env: EXAMPLE_ENVIRONMENT });
  const functions = 'functions/lib/index.js';
  const headings = [...readFileSync(functions, 'utf8').matchAll(/^\/\/ (\S+\.\w+)$/gm)].map(
    ([, source]) => source,
  );
  checkBundle(functions, headings, 'functions/src/index.ts');

  for (const platform of PLATFORMS) {
    const bundlePath = await exportHermesBundle(platform);
    checkBundle(
      bundlePath,
      JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
      '/src/phone/core.ts',
    );
  }
});
