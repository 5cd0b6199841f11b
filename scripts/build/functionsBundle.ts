import type { BuildOptions } from 'esbuild';

/** A deploy uploads one folder, so everything but the two Firebase packages goes into one file in it. */
export function functionsBundle(entry: string, folder: string): BuildOptions {
  return {
    entryPoints: [entry],
    outfile: `${folder}/lib/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    external: ['firebase-admin', 'firebase-functions'],
    // Firebase names a function after its top-level export, and an entry exports them as one object.
    footer: { js: 'module.exports = module.exports.default;' },
    logLevel: 'warning',
  };
}
