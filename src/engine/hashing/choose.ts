import type { HashAlgorithm } from '@/types';
import type { AcceleratedHasher, HashBatch, Hasher, Storage } from '../core/ports';
import { portableDigest } from './digests';
import { portableHasher } from './portable';

// Every byte value, over several blocks, ending inside one.
const SAMPLE = Uint8Array.from({ length: 1000 }, (_, at) => at * 7);

/** Whether a host's digest agrees with the portable one on a known input. */
export async function passesCheck(
  hasher: AcceleratedHasher,
  algorithm: HashAlgorithm
): Promise<boolean> {
  let answer: unknown;
  try {
    answer = await hasher.digestSample(SAMPLE.slice(), algorithm);
  } catch (error) {
    answer = error;
  }
  if (answer === portableDigest(SAMPLE, algorithm)) return true;
  console.warn(`Accelerated ${algorithm} failed its check, so it is not used: ${String(answer)}`);
  return false;
}

/** A batch that is started at its first step, by a hasher that is not known yet. */
function deferredBatch(chosen: Promise<Hasher>, start: (hasher: Hasher) => HashBatch): HashBatch {
  let batch: HashBatch | undefined;
  let closed = false;
  return {
    async advance(ms) {
      const hasher = await chosen;
      return closed ? { bytes: 0, digests: [] } : (batch ??= start(hasher)).advance(ms);
    },
    close() {
      closed = true;
      batch?.close();
    }
  };
}

/**
 * Hashes on the accelerated path with each algorithm for which that path agrees with the portable
 * one on a known input, and on the portable path otherwise. Each is checked when first needed.
 */
export async function chooseHasher(
  accelerated: AcceleratedHasher,
  storage: Storage
): Promise<Hasher> {
  const choices: Partial<Record<HashAlgorithm, Hasher | Promise<Hasher>>> = {};

  async function choose(algorithm: HashAlgorithm): Promise<Hasher> {
    const passed = await passesCheck(accelerated, algorithm);
    return (choices[algorithm] = passed ? accelerated : portableHasher(storage));
  }

  return {
    maxLanes: accelerated.maxLanes,
    filesPerBatch: accelerated.filesPerBatch,
    start(files, algorithm = 'SHA-256') {
      const choice = (choices[algorithm] ??= choose(algorithm));
      const start = (hasher: Hasher) => hasher.start(files, algorithm);
      return 'start' in choice ? start(choice) : deferredBatch(choice, start);
    }
  };
}
