import type { HashAlgorithm } from '@/types';

const BY_DIGITS = new Map<number, HashAlgorithm>([
  [16, 'XXH64'],
  [32, 'MD5'],
  [40, 'SHA-1'],
  [64, 'SHA-256'],
  [128, 'SHA-512']
]);

/** No two of the algorithms have one length, so a hash is stored without its algorithm. */
export const algorithmOf = (hash: string) => BY_DIGITS.get(hash.length);

export const EMPTY_HASHES: Record<HashAlgorithm, string> = {
  'SHA-512':
    'cf83e1357eefb8bdf1542850d66d8007d620e4050b5715dc83f4a921d36ce9ce47d0d13c5d85f2b0ff8318d2877eec2f63b931bd47417a81a538327af927da3e',
  'SHA-256': 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855',
  'SHA-1': 'da39a3ee5e6b4b0d3255bfef95601890afd80709',
  MD5: 'd41d8cd98f00b204e9800998ecf8427e',
  XXH64: 'ef46db3751d8e999'
};
