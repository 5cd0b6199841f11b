import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { run } from '../../dev/launcher/processes';

export const PLATFORMS = ['android', 'ios'] as const;
export const EXAMPLE_ENVIRONMENT = parseEnv(readFileSync('.env.example', 'utf8')) as Record<string, string>;

/** Builds the production entry with the example settings, and returns the path of its Hermes bytecode. */
export async function exportHermesBundle(platform: (typeof PLATFORMS)[number]) {
  const outputDirectory = `build/${platform}`;
  // As in a store build, the debug information goes into a source map, not into the bytecode.
  await run('expo', ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory], {
    env: EXAMPLE_ENVIRONMENT,
  });
  const { fileMetadata } = JSON.parse(readFileSync(`${outputDirectory}/metadata.json`, 'utf8'));
  return `${outputDirectory}/${fileMetadata[platform].bundle}`;
}
