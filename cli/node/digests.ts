import { createHash, hash } from 'node:crypto';
import { createXXHash64 } from 'hash-wasm';
import type { HashAlgorithm } from '@/types';

export interface RunningDigest {
  update(bytes: Uint8Array): unknown;
  digest(encoding: 'hex'): string;
}

export interface Digester {
  /** The hash of bytes that are all at hand, at half the cost of `begin` for a small file. */
  of(bytes: Uint8Array): string;
  begin(): RunningDigest;
  /** How far a large file is read ahead. It is even, since a huge page holds two chunks. */
  chunksAhead: number;
}

const fromOpenSsl = (name: string): Digester => ({
  of: bytes => hash(name, bytes),
  begin: () => createHash(name),
  chunksAhead: 8
});

/** One WebAssembly instance serves all the files that a thread has open, each with its own state. */
async function compileXxh64(): Promise<Digester> {
  const shared = await createXXHash64();
  return {
    of: bytes => shared.init().update(bytes).digest(),
    begin() {
      let state = shared.init().save();
      return {
        update: bytes => (state = shared.load(state).update(bytes).save()),
        digest: () => shared.load(state).digest()
      };
    },
    // It outruns any drive, and gains more from chunks that are still in the processor's cache.
    chunksAhead: 2
  };
}

export const SHA256 = fromOpenSsl('sha256');

const BUILT_IN = {
  'SHA-512': fromOpenSsl('sha512'),
  'SHA-256': SHA256,
  'SHA-1': fromOpenSsl('sha1'),
  MD5: fromOpenSsl('md5')
};

let xxh64: Promise<Digester> | undefined;

export const digesterFor = async (algorithm: HashAlgorithm): Promise<Digester> =>
  algorithm === 'XXH64' ? (xxh64 ??= compileXxh64()) : BUILT_IN[algorithm];
