import { closeSync, constants, fstatSync, lstatSync, openSync, readSync } from 'node:fs';
import { CHUNK_BYTES, HEAD_BYTES, type FileToHash } from '@/engine';
import type { HashAlgorithm } from '@/types';
import { digesterFor, SHA256, type Digester, type RunningDigest } from './digests';
import { reasonOf } from './faults';
import { loadKernel } from './kernel';

// What a worker thread does. Lists cross as joined strings and typed arrays, because cloning an
// object costs about as much as hashing a small file.

/** Joins paths and outcomes. No path can hold it. */
export const SEPARATOR = '\0';

// A file that became a link or a pipe since it was listed is neither followed nor waited for.
const OPEN_FLAGS = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;

export interface BatchRequest {
  paths: string;
  sizes: Float64Array;
  heads: FileToHash['head'][];
  algorithm: HashAlgorithm;
}

interface Batch extends Pick<BatchRequest, 'sizes' | 'heads'> {
  paths: string[];
  digester: Digester;
  next: number;
  file: {
    descriptor: number;
    whole: RunningDigest | null;
    head: RunningDigest | null;
    bytes: number;
  } | null;
}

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

function openFile(batch: Batch) {
  const descriptor = openSync(batch.paths[batch.next], OPEN_FLAGS);
  const head = batch.heads[batch.next];
  batch.file = { descriptor, whole: null, head: head ? SHA256.begin() : null, bytes: 0 };
  // A pipe that has been read once would pass for an empty file.
  if (Number.isNaN(batch.sizes[batch.next]) && !fstatSync(descriptor).isFile())
    throw new Error('Not a regular file');
  if (head === 'only') loadKernel()?.advise(descriptor, 'random');
  return batch.file;
}

/** Reads the next chunk of the batch's current file. Gives its length, and the hash after the last. */
function readChunk(batch: Batch): [length: number, hash: string | null] {
  const file = batch.file ?? openFile(batch);
  const limit = batch.heads[batch.next] === 'only' ? HEAD_BYTES : Infinity;
  const wanted = Math.min(CHUNK_BYTES, limit - file.bytes);
  const length = readSync(file.descriptor, chunk, 0, wanted, null);
  const bytes = chunk.subarray(0, length);
  if (file.bytes < HEAD_BYTES) file.head?.update(bytes.subarray(0, HEAD_BYTES - file.bytes));
  file.bytes += length;
  // A short read that stops at the listed size is the end, which saves a call for every file.
  const ended =
    length === 0 ||
    file.bytes === limit ||
    (length < wanted && file.bytes === batch.sizes[batch.next]);
  if (!ended || file.whole) (file.whole ??= batch.digester.begin()).update(bytes);
  if (!ended) return [length, null];
  const hash = file.whole?.digest('hex') ?? batch.digester.of(bytes);
  return [length, file.head ? `${hash} ${file.head.digest('hex')}` : hash];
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
  async advance(id: number, ms: number, files: BatchRequest | null) {
    if (files)
      batches.set(id, {
        paths: files.paths.split(SEPARATOR),
        sizes: files.sizes,
        heads: files.heads,
        digester: await digesterFor(files.algorithm),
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
