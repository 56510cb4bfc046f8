import { createHash, hash, type Hash } from 'node:crypto';
import { closeSync, constants, lstatSync, openSync, readSync } from 'node:fs';
import { CHUNK_BYTES } from '@/engine/ports';
import { reasonOf } from './faults';

// What a worker thread does. Lists cross as joined strings and typed arrays, because cloning an
// object costs about as much as hashing a small file.

/** Joins paths and outcomes. No path can hold it. */
export const SEPARATOR = '\0';

// A file that became a link or a pipe since it was listed is neither followed nor waited for.
const OPEN_FLAGS = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;

interface Run {
  paths: string[];
  sizes: Float64Array;
  next: number;
  file: { descriptor: number; sha: Hash | null; bytes: number } | null;
}

export const sha256 = (bytes: Uint8Array) => hash('sha256', bytes);

const runs = new Map<number, Run>();
// A large buffer starts 16 bytes into a page, and on some AMD processors the kernel copies to such
// an address four times slower. Skipping 48 more bytes aligns it with a cache line.
const chunk = new Uint8Array(CHUNK_BYTES + 48).subarray(48);

function closeFile(run: Run): void {
  const { file } = run;
  run.file = null;
  try {
    if (file) closeSync(file.descriptor);
  } catch {
    // The file was only read, so nothing is lost.
  }
}

/** Reads the next chunk of the run's current file. Gives its length, and the hash after the last. */
function readChunk(run: Run): [length: number, hash: string | null] {
  const file = (run.file ??= {
    descriptor: openSync(run.paths[run.next], OPEN_FLAGS),
    sha: null,
    bytes: 0
  });
  const length = readSync(file.descriptor, chunk, 0, CHUNK_BYTES, null);
  const bytes = chunk.subarray(0, length);
  file.bytes += length;
  // A short read that stops at the listed size is the end, which saves a call for every file.
  const ended = length === 0 || (length < CHUNK_BYTES && file.bytes === run.sizes[run.next]);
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

  /** The first call for a run brings its files. An outcome is a hash or a reason to skip. */
  advance(id: number, ms: number, files: { paths: string; sizes: Float64Array } | null) {
    if (files)
      runs.set(id, {
        paths: files.paths.split(SEPARATOR),
        sizes: files.sizes,
        next: 0,
        file: null
      });
    const run = runs.get(id);
    if (!run) throw new Error('The run is closed');
    const end = performance.now() + ms;
    const outcomes: string[] = [];
    const sizes: number[] = [];
    let bytes = 0;
    while (run.next < run.paths.length) {
      let outcome: string | null;
      try {
        const [length, digest] = readChunk(run);
        bytes += length;
        outcome = digest;
      } catch (error) {
        outcome = reasonOf(error);
      }
      if (outcome !== null) {
        outcomes.push(outcome);
        sizes.push(run.file?.bytes ?? 0);
        closeFile(run);
        run.next++;
      }
      if (performance.now() >= end) break;
    }
    if (run.next === run.paths.length) runs.delete(id);
    return { bytes, outcomes: outcomes.join(SEPARATOR), sizes: new Float64Array(sizes) };
  },

  abandon(id: number): void {
    const run = runs.get(id);
    if (run) closeFile(run);
    runs.delete(id);
  }
};

export type Tasks = typeof tasks;
