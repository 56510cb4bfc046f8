import { createHash, hash, type Hash } from 'node:crypto';
import { closeSync, constants, lstatSync, openSync, readSync } from 'node:fs';
import { CHUNK_BYTES } from '@/engine';
import { reasonOf } from './faults';

// What a worker thread does. Lists cross as joined strings and typed arrays, because cloning an
// object costs about as much as hashing a small file.

/** Joins paths and outcomes. No path can hold it. */
export const SEPARATOR = '\0';

// A file that became a link or a pipe since it was listed is neither followed nor waited for.
const OPEN_FLAGS = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;

interface Batch {
  paths: string[];
  sizes: Float64Array;
  next: number;
  file: { descriptor: number; sha: Hash | null; bytes: number } | null;
}

export const sha256 = (bytes: Uint8Array) => hash('sha256', bytes);

const batches = new Map<number, Batch>();
// A large buffer starts 16 bytes into a page, and on some AMD processors the kernel copies to such
// an address four times slower. Skipping 48 more bytes aligns it with a cache line.
const chunk = new Uint8Array(CHUNK_BYTES + 48).subarray(48);

function closeFile(batch: Batch): void {
  const { file } = batch;
  batch.file = null;
  try {
    if (file) closeSync(file.descriptor);
  } catch {
    // The file was only read, so nothing is lost.
  }
}

/** Reads the next chunk of the batch's current file. Gives its length, and the hash after the last. */
function readChunk(batch: Batch): [length: number, hash: string | null] {
  const file = (batch.file ??= {
    descriptor: openSync(batch.paths[batch.next], OPEN_FLAGS),
    sha: null,
    bytes: 0
  });
  const length = readSync(file.descriptor, chunk, 0, CHUNK_BYTES, null);
  const bytes = chunk.subarray(0, length);
  file.bytes += length;
  // A short read that stops at the listed size is the end, which saves a call for every file.
  const ended = length === 0 || (length < CHUNK_BYTES && file.bytes === batch.sizes[batch.next]);
  if (ended && !file.sha) return [length, sha256(bytes)];
  file.sha = (file.sha ?? createHash('sha256')).update(bytes);
  return [length, ended ? file.sha.digest('hex') : null];
}

export const tasks = {
  /** Each file's size, then time; NaN where they cannot be had. */
  stamps(folder: string, joinedNames: string): Float64Array {
    const names = joinedNames.split(SEPARATOR);
    const stamps = new Float64Array(names.length * 2).fill(NaN);
    names.forEach((name, at) => {
      try {
        const { size, mtimeMs } = lstatSync(`${folder}/${name}`);
        stamps[at * 2] = size;
        stamps[at * 2 + 1] = mtimeMs;
      } catch {
        // Reading the file will fail too, and say why.
      }
    });
    return stamps;
  },

  /** The first call for a batch brings its files. An outcome is a hash or a reason to skip. */
  advance(id: number, ms: number, files: { paths: string; sizes: Float64Array } | null) {
    if (files)
      batches.set(id, {
        paths: files.paths.split(SEPARATOR),
        sizes: files.sizes,
        next: 0,
        file: null
      });
    const batch = batches.get(id);
    if (!batch) throw new Error('The batch is closed');
    const end = performance.now() + ms;
    const outcomes: string[] = [];
    const sizes: number[] = [];
    let bytes = 0;
    while (batch.next < batch.paths.length) {
      let outcome: string | null;
      try {
        const [length, digest] = readChunk(batch);
        bytes += length;
        outcome = digest;
      } catch (error) {
        outcome = reasonOf(error);
      }
      if (outcome !== null) {
        outcomes.push(outcome);
        sizes.push(batch.file?.bytes ?? 0);
        closeFile(batch);
        batch.next++;
      }
      if (performance.now() >= end) break;
    }
    if (batch.next === batch.paths.length) batches.delete(id);
    return { bytes, outcomes: outcomes.join(SEPARATOR), sizes: new Float64Array(sizes) };
  },

  abandon(id: number): void {
    const batch = batches.get(id);
    if (batch) closeFile(batch);
    batches.delete(id);
  }
};

export type Tasks = typeof tasks;
