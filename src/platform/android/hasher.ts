import type { AcceleratedHasher, Digest, FileToHash, HashBatch } from '@/engine';
import type { HashAlgorithm } from '@/types';
import { native, NativeHandle, skipReason, type NativeStep } from './native';

const toDigest = (digest: NativeStep['digests'][number]): Digest =>
  'error' in digest ? { fault: skipReason(digest.error) } : digest;

function start(files: FileToHash[], algorithm: HashAlgorithm = 'SHA-256'): HashBatch {
  const handle = new NativeHandle();
  const uris = files.map(({ uri }) => uri);
  const heads = files.map(({ head }) => head ?? 'none');
  let unfinished = files.length;

  const failRest = (error: unknown): NativeStep => ({
    bytes: 0,
    digests: Array.from({ length: unfinished }, () => ({ error: String(error) }))
  });

  return {
    async advance(ms) {
      const step = handle.use(id => native.hash(id, uris, heads, algorithm, ms));
      const { bytes, digests } = await step.catch(failRest);
      unfinished -= digests.length;
      return { bytes, digests: digests.map(toDigest) };
    },
    close: () => handle.close()
  };
}

export const accelerated: AcceleratedHasher = {
  maxLanes: native.cores,
  // A pause waits for the batches in flight, and each file in one costs a call to its provider.
  filesPerBatch: 32,
  start,
  digestSample: (bytes, algorithm = 'SHA-256') => native.hashBytes(bytes, algorithm)
};
