import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { run } from '../../dev/launcher/processes';

export const PLATFORMS = ['android', 'ios'] as const;
export const EXAMPLE_ENVIRONMENT = parseEnv(readFileSync('.env.example', 'utf8')) as Record<string, string>;

/** Builds an Expo project with the example settings, and returns the path of its Hermes bytecode. */
export async function exportHermesBundle(platform: (typeof PLATFORMS)[number], projectDirectory = '.') {
  const outputDirectory = `dist/${platform}`;
  // As in a store build, the debug information goes into a source map, not into the bytecode.
  await run('expo', ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    env: EXAMPLE_ENVIRONMENT,
  });
  const { fileMetadata } = JSON.parse(
    readFileSync(join(projectDirectory, outputDirectory, 'metadata.json'), 'utf8'),
  );
  return join(projectDirectory, outputDirectory, fileMetadata[platform].bundle);
}
