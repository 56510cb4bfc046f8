import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { build } from 'esbuild';

const outdir = join(import.meta.dirname, '../dist/cli');

/** Lets a worker have the engine's constants without its parsers. */
const pureEngine = {
  name: 'pure-engine',
  setup({ onResolve, resolve }) {
    onResolve({ filter: /^\./ }, async ({ path, importer, resolveDir, kind }) =>
      /[\\/]src[\\/]engine[\\/]index\.ts$/.test(importer)
        ? { ...(await resolve(path, { resolveDir, kind })), sideEffects: false }
        : undefined
    );
  }
};

// All is bundled but koffi, which is native. Without it these files still run, on bare Node.
const options = {
  absWorkingDir: import.meta.dirname,
  supported: { 'dynamic-import': false },
  bundle: true,
  // Names are kept, for profiles and stack traces.
  minifyWhitespace: true,
  minifySyntax: true,
  platform: 'node',
  // ES modules first, so that only the parts of a library that are used have to be loaded.
  mainFields: ['module', 'main'],
  plugins: [pureEngine],
  target: 'node20',
  logLevel: 'warning'
};

await build({
  ...options,
  entryPoints: { samesum: 'samesum.ts', program: 'program.ts', worker: 'node/worker.ts' },
  outdir
});

const { outputFiles } = await build({
  ...options,
  entryPoints: ['precompile.ts'],
  write: false
});
execFileSync(process.execPath, ['-', join(outdir, 'program.js')], { input: outputFiles[0].text });
