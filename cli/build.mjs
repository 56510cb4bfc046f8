import { build } from 'esbuild';

// All is bundled but koffi, which is native. Without it the two files still run, on bare Node.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { samesum: 'samesum.ts', worker: 'node/worker.ts' },
  outdir: '../dist/cli',
  bundle: true,
  platform: 'node',
  // ES modules first, so that only the parts of a library that are used have to be loaded.
  mainFields: ['module', 'main'],
  target: 'node20',
  logLevel: 'warning'
});
