import { build } from 'esbuild';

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
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { samesum: 'samesum.ts', program: 'program.ts', worker: 'node/worker.ts' },
  external: ['./program'],
  supported: { 'dynamic-import': false },
  outdir: '../dist/cli',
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
});
