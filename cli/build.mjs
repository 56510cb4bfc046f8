import { build } from 'esbuild';

// Everything is bundled, so the two files run on bare Node, with no node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { samesum: 'samesum.ts', worker: 'node/worker.ts' },
  outdir: '../dist/cli',
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'warning'
});
