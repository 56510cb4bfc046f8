import type { HashAlgorithm } from '@/types';
import type { JobControl } from '../core/control';
import type { Digest, FileToHash, Hasher } from '../core/ports';
import { LONGEST_STEP_MS } from './tuner';

/** Hashes one file outside any pool. Throws `Stopped` within a step of a pause or a cancel. */
export async function hashOneFile(
  hasher: Hasher,
  file: FileToHash,
  algorithm: HashAlgorithm,
  control: JobControl,
  advanced?: (bytes: number) => void
): Promise<Digest> {
  const batch = hasher.start([file], algorithm);
  try {
    for (;;) {
      const { bytes, digests } = await control.unlessCancelled(batch.advance(LONGEST_STEP_MS));
      advanced?.(bytes);
      if (digests.length > 0) return digests[0];
      await control.proceed();
    }
  } finally {
    batch.close();
  }
}
