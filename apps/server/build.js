// Compiles the backend into dist/ for `npm start`. A TypeScript loader would slow the start and cost memory in every thread.
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/worker-entry.js', 'src/map/map-build-worker.ts', 'src/tiles/tile-worker.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  // Core is TypeScript too, so it is the one dependency that is compiled in.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@campus-helper/core'),
});
