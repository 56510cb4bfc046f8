import { createHash } from 'node:crypto';
import { createXXHash64 } from 'hash-wasm';

export const ALGORITHMS = ['SHA-512', 'SHA-256', 'SHA-1', 'MD5', 'XXH64'];

let xxh64;
beforeAll(async () => void (xxh64 = await createXXHash64()));

/** A digest from OpenSSL or hash-wasm, neither of which the portable path uses. */
export const digestOf = (algorithm, content) =>
  algorithm === 'XXH64'
    ? xxh64.init().update(content).digest()
    : createHash(algorithm.replace('-', '')).update(content).digest('hex');
