import { xxh64BigInt } from '@pacote/xxhash';
import { MD5Algo, SHA1Algo, SHA256Algo, SHA512Algo, WordArray, type Hasher } from 'crypto-es';
import type { HashAlgorithm } from '@/types';

/** A hash in the making, in plain JavaScript. */
export interface RunningDigest {
  update(bytes: Uint8Array): void;
  /** In lower-case hex. Called once. */
  finish(): string;
}

const fromCryptoEs = (hasher: Hasher): RunningDigest => ({
  // Given a bare Uint8Array, crypto-es returns one wrong hash for every input.
  update: bytes => void hasher.update(WordArray.create(bytes)),
  finish: () => hasher.finalize().toString()
});

function xxh64(): RunningDigest {
  // The faster `xxh64` keeps only 32 bits of the length, so it is wrong from 4 GiB on.
  const hasher = xxh64BigInt();
  return {
    update: bytes => void hasher.update(new Uint8Array(bytes).buffer),
    finish: () => hasher.digest('hex')
  };
}

const DIGESTS: Record<HashAlgorithm, () => RunningDigest> = {
  'SHA-512': () => fromCryptoEs(SHA512Algo.create()),
  'SHA-256': () => fromCryptoEs(SHA256Algo.create()),
  'SHA-1': () => fromCryptoEs(SHA1Algo.create()),
  MD5: () => fromCryptoEs(MD5Algo.create()),
  XXH64: xxh64
};

export const startDigest = (algorithm: HashAlgorithm) => DIGESTS[algorithm]();

export function portableDigest(bytes: Uint8Array, algorithm: HashAlgorithm = 'SHA-256'): string {
  const digest = startDigest(algorithm);
  digest.update(bytes);
  return digest.finish();
}
