// Code that needs no React Native skips its Babel preset, which takes several times as long.
const { transformSync } = require('esbuild');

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
