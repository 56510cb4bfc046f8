import type { AcceleratedHasher, FileToHash, HashBatch } from '@/engine';
import type { HashAlgorithm } from '@/types';
import { digesterFor } from './digests';
import { packFiles, unpackDigests } from './messages';
import type { BatchRequest } from './tasks';
import type { Threads } from './threads';

let lastId = 0;

/** `node:crypto` and hash-wasm on worker threads. Unless `cached`, it reads past the system's cache. */
export function nodeHasher(threads: Threads, cached: boolean): AcceleratedHasher {
  if (!cached) threads.loadKernel();

  function start(files: FileToHash[], algorithm: HashAlgorithm = 'SHA-256'): HashBatch {
    const id = ++lastId;
    const thread = threads.forBatch();
    thread.batches++;
    let unsent: BatchRequest | null = { ...packFiles(files), algorithm, cached };
    let unfinished = files.length;
    return {
      async advance(ms) {
        const step = await thread.call('advance', id, ms, unsent);
        unsent = null;
        const digests = unpackDigests(step);
        unfinished -= digests.length;
        return { bytes: step.bytes, digests };
      },
      close() {
        thread.batches--;
        if (unfinished > 0) thread.call('abandon', id).catch(() => {});
      }
    };
  }

  return {
    maxLanes: threads.cores,
    filesPerBatch: 256,
    start,
    // On this thread, so that listing and parsing can begin while the workers start.
    digestSample: async (bytes, algorithm = 'SHA-256') => (await digesterFor(algorithm)).of(bytes)
  };
}
