import { existsSync, readFileSync } from 'node:fs';
import { Script } from 'node:vm';

// Parsing the program would be a fifth of a short job, so the build stores its bytecode.

/** V8 turns down bytecode of another version of its own, but cannot tell Node's releases apart. */
export const bytecodeFileOf = (bundle: string) =>
  `${bundle}.${process.version}-${process.platform}-${process.arch}.bin`;

/** From the bundle's bytecode if this Node made it, and otherwise from its text. */
export function compile(bundle: string): Script {
  const stored = bytecodeFileOf(bundle);
  return new Script(`(module, require, __filename) => {${readFileSync(bundle, 'utf8')}\n}`, {
    filename: bundle,
    cachedData: existsSync(stored) ? readFileSync(stored) : undefined
  });
}

/** Does what `require` does. */
export function load(bundle: string): unknown {
  const loaded = { exports: {} };
  compile(bundle).runInThisContext()(loaded, require, bundle);
  return loaded.exports;
}
