import type { AcceleratedHasher, Digest, FileToHash, HashBatch } from '@/engine';
import type { SkipReason } from '@/types';
import { SEPARATOR, sha256 } from './tasks';
import type { Threads } from './threads';

const digestOf = (outcome: string, bytes: number): Digest =>
  outcome.length === 64 ? { hash: outcome, bytes } : { fault: outcome as SkipReason };

/** `node:crypto` on worker threads. */
export function nodeHasher(threads: Threads): AcceleratedHasher {
  let lastId = 0;

  function start(files: FileToHash[]): HashBatch {
    const id = ++lastId;
    // A batch may last minutes, so two never share a thread while another has none.
    const thread = threads.least(({ batches }) => batches);
    thread.batches++;
    let unsent: { paths: string; sizes: Float64Array } | null = {
      paths: files.map(({ uri }) => uri).join(SEPARATOR),
      sizes: new Float64Array(files.map(({ size }) => size ?? NaN))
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
    digestSample: async bytes => sha256(bytes)
  };
}
