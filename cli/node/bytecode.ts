import { readFileSync, writeFileSync } from 'node:fs';
import { Script } from 'node:vm';
import { crc32 } from 'node:zlib';

// Parsing the program would be a fifth of a short job, so the build stores its bytecode beside it.

const SEAL_BYTES = 4;

/** V8 would run bytecode that is damaged, from another Node, or of another text of this length. */
const sealOf = (text: Buffer, bytecode: Buffer) =>
  crc32(bytecode, crc32(text, crc32(process.version + process.platform + process.arch)));

function storedBytecode(bundle: string, text: Buffer): Buffer | undefined {
  try {
    const stored = readFileSync(`${bundle}.bin`);
    const bytecode = stored.subarray(0, -SEAL_BYTES);
    return stored.readUInt32LE(bytecode.length) === sealOf(text, bytecode) ? bytecode : undefined;
  } catch {
    return undefined;
  }
}

export function storeBytecode(bundle: string, bytecode: Buffer): void {
  const seal = Buffer.alloc(SEAL_BYTES);
  seal.writeUInt32LE(sealOf(readFileSync(bundle), bytecode));
  writeFileSync(`${bundle}.bin`, Buffer.concat([bytecode, seal]));
}

/** From the stored bytecode if that is sound, and otherwise from the bundle's text. */
export function compile(bundle: string): Script {
  const text = readFileSync(bundle);
  return new Script(`(module, require, __filename) => {${text.toString()}\n}`, {
    filename: bundle,
    cachedData: storedBytecode(bundle, text)
  });
}

/** Does what `require` does. */
export function load(bundle: string): unknown {
  const loaded = { exports: {} };
  compile(bundle).runInThisContext()(loaded, require, bundle);
  return loaded.exports;
}
