import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { main, run } from '../../dev/launcher/processes';
import { sampleAccounts } from '../../dev/sampleAccounts';
import { PROJECT_ID, sampleSettings, SITE_URL } from '../../dev/settings';

const OUTPUT = 'build/native';
const MOST_BYTES = 6_000_000;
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
  const env = parseEnv(readFileSync('.env.example', 'utf8')) as Record<string, string>;

  await run('npm', ['run', 'build:functions'], { env });
  const functions = 'functions/lib/index.js';
  const headings = [...readFileSync(functions, 'utf8').matchAll(/^\/\/ (\S+\.\w+)$/gm)].map(
    ([, source]) => source,
  );
  checkBundle(functions, headings, 'functions/src/index.ts');

  // As in a store build, the debug information goes into a source map, not into the bytecode.
  await run('expo', ['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', OUTPUT], {
    env,
  });
  for (const platform of ['android', 'ios']) {
    const folder = `${OUTPUT}/_expo/static/js/${platform}`;
    const bundle = `${folder}/${readdirSync(folder).find((name) => name.endsWith('.hbc'))}`;
    checkBundle(bundle, JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources, '/src/phone/core.ts');
    assert.ok(statSync(bundle).size <= MOST_BYTES, `The ${platform} bundle is over ${MOST_BYTES / 1e6} MB`);
  }
});
