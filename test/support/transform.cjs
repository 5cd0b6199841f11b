const { transformSync } = require('esbuild');

// The functions ship through esbuild, so the tests that run on Node go through it too.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'both',
      supported: { 'dynamic-import': false },
    }),
};
