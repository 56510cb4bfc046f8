import type { HashAlgorithm } from '@/types';
import { Batch } from './batch';
import { digesterFor } from './digests';
import { loadKernel } from './kernel';
import { packDigests, SEPARATOR, unpackFiles, type PackedFiles } from './messages';
import { stampsOf, survey } from './survey';

export interface BatchRequest extends PackedFiles {
  algorithm: HashAlgorithm;
  cached: boolean;
}

const batches = new Map<number, Batch>();

/** What a worker thread does. */
export const tasks = {
  survey,

  stamps: (folder: string, names: string, hashing: boolean) =>
    stampsOf(folder, names.split(SEPARATOR), hashing),

  loadKernel: () => void loadKernel(),

  /** The first call for a batch brings its files. */
  async advance(id: number, ms: number, request: BatchRequest | null) {
    if (request) {
      const digester = await digesterFor(request.algorithm);
      const kernel = request.cached ? null : loadKernel();
      batches.set(id, new Batch(unpackFiles(request), digester, kernel));
    }
    const batch = batches.get(id);
    if (!batch) throw new Error('The batch is closed');
    const { bytes, digests } = await batch.advance(ms);
    if (batch.finished) batches.delete(id);
    return { bytes, ...packDigests(digests) };
  },

  abandon(id: number): void {
    batches.get(id)?.close();
    batches.delete(id);
  }
};

export type Tasks = typeof tasks;
