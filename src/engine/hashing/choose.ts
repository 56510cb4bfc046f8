import type { AcceleratedHasher, Hasher, Storage } from '../core/ports';
import { portableDigest, portableHasher } from './portable';

// Every byte value, over several blocks, ending inside one.
const SAMPLE = Uint8Array.from({ length: 1000 }, (_, at) => at * 7);

/** The accelerated digest if it agrees with crypto-es on a known input; crypto-es otherwise. */
export async function chooseHasher(
  accelerated: AcceleratedHasher,
  storage: Storage
): Promise<Hasher> {
  const answer = accelerated.digestSample(SAMPLE.slice()).catch(String);
  if (portableDigest(SAMPLE) === (await answer)) return accelerated;
  console.warn(`Accelerated hashing failed its check, so it is not used: ${await answer}`);
  return portableHasher(storage);
}
