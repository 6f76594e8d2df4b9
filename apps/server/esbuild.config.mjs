import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

// @upbow/shared is TypeScript source, so it is bundled. The dependencies load from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  external: Object.keys(manifest.dependencies),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
});
