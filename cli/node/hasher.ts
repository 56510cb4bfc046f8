import {
  algorithmOf,
  type AcceleratedHasher,
  type Digest,
  type FileToHash,
  type HashBatch
} from '@/engine';
import type { HashAlgorithm, SkipReason } from '@/types';
import { digesterFor } from './digests';
import { SEPARATOR, type BatchRequest } from './tasks';
import type { Threads } from './threads';

function digestOf(outcome: string, bytes: number): Digest {
  const [hash, head] = outcome.split(' ');
  if (!algorithmOf(hash)) return { fault: outcome as SkipReason };
  return head ? { hash, bytes, head } : { hash, bytes };
}

/** `node:crypto` on worker threads. */
export function nodeHasher(threads: Threads): AcceleratedHasher {
  let lastId = 0;

  function start(files: FileToHash[], algorithm: HashAlgorithm = 'SHA-256'): HashBatch {
    const id = ++lastId;
    // A batch may last minutes, so two never share a thread while another has none.
    const thread = threads.least(({ batches }) => batches);
    thread.batches++;
    let unsent: BatchRequest | null = {
      paths: files.map(({ uri }) => uri).join(SEPARATOR),
      sizes: new Float64Array(files.map(({ size }) => size ?? NaN)),
      heads: files.map(({ head }) => head),
      algorithm
    };
    let unfinished = files.length;
    return {
      async advance(ms) {
        const step = await thread.call('advance', id, ms, unsent);
        unsent = null;
        const outcomes = step.outcomes ? step.outcomes.split(SEPARATOR) : [];
        unfinished -= outcomes.length;
        return {
          bytes: step.bytes,
          digests: outcomes.map((outcome, at) => digestOf(outcome, step.sizes[at]))
        };
      },
      close() {
        thread.batches--;
        if (unfinished > 0) thread.call('abandon', id).catch(() => {});
      }
    };
  }

  return {
    maxLanes: threads.all.length,
    filesPerBatch: 256,
    start,
    // On this thread, so that listing and parsing can begin while the workers start.
    digestSample: async (bytes, algorithm = 'SHA-256') => (await digesterFor(algorithm)).of(bytes)
  };
}
