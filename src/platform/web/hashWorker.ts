import {
  createMD5,
  createSHA1,
  createSHA256,
  createSHA512,
  createXXHash64,
  sha256,
  type IHasher
} from 'hash-wasm';
import type { FileDigest, FileToHash, HashStep } from '@/engine';
import type { HashAlgorithm } from '@/types';
import { faultOf } from './fault';

interface Batch {
  /** A null is a file that is out of reach. */
  files: (File | null)[];
  heads: FileToHash['head'][];
  algorithm: HashAlgorithm;
}

export type Question =
  (Batch & { ms: number }) | { ms: number } | { sample: Uint8Array; algorithm: HashAlgorithm };
export type Answer = { value: HashStep | string } | { error: string };
/** Sent back at once, even during a read, which tells a slow drive from a dead worker. */
export type Ping = 'ping';

// Not the engine's constants: Metro would put the whole engine into each worker.
const CHUNK_BYTES = 1024 * 1024;
const HEAD_BYTES = 4096;

const CREATE: Record<HashAlgorithm, () => Promise<IHasher>> = {
  'SHA-256': createSHA256,
  'SHA-512': createSHA512,
  'SHA-1': createSHA1,
  MD5: createMD5,
  XXH64: createXXHash64
};

const states: Partial<Record<HashAlgorithm, IHasher>> = {};
let batch: AsyncGenerator<HashStep, void> | undefined;
let spare: ArrayBuffer | undefined;

const newDigest = async (algorithm: HashAlgorithm) =>
  (states[algorithm] ??= await CREATE[algorithm]()).init();

async function* chunksOf(file: Blob) {
  if (file.size <= CHUNK_BYTES) {
    yield new Uint8Array(await file.arrayBuffer());
    return;
  }
  // The browser fills the stream while a chunk is hashed, and one buffer serves every read.
  const reader = file.stream().getReader({ mode: 'byob' });
  try {
    for (;;) {
      const buffer = new Uint8Array(spare ?? new ArrayBuffer(CHUNK_BYTES));
      spare = undefined;
      const { value, done } = await reader.read(buffer);
      spare = value?.buffer;
      if (done) return;
      yield value;
    }
  } catch (error) {
    // A stream's error never says that the file is gone. A plain read's does.
    await file.slice(0, 1).arrayBuffer();
    throw error;
  }
}

async function* hashFile(file: File, head: FileToHash['head'], state: IHasher) {
  const wanted = head === 'only' && file.size >= HEAD_BYTES ? file.slice(0, HEAD_BYTES) : file;
  const start = head && new Uint8Array(HEAD_BYTES);
  let bytes = 0;
  for await (const chunk of chunksOf(wanted)) {
    if (bytes < HEAD_BYTES) start?.set(chunk.subarray(0, HEAD_BYTES - bytes), bytes);
    state.update(chunk);
    bytes += chunk.length;
    yield { bytes: chunk.length, digests: [] };
  }
  const digest: FileDigest = { hash: state.digest(), bytes };
  if (start) digest.head = await sha256(start.subarray(0, bytes));
  yield { bytes: 0, digests: [digest] };
}

async function* hashAll({ files, heads, algorithm }: Batch): AsyncGenerator<HashStep, void> {
  for (const [at, file] of files.entries()) {
    const state = await newDigest(algorithm);
    try {
      if (file) yield* hashFile(file, heads[at], state);
      else yield { bytes: 0, digests: [{ fault: 'permission' }] };
    } catch (error) {
      yield { bytes: 0, digests: [{ fault: faultOf(error) }] };
    }
  }
}

async function answer(question: Question) {
  if ('sample' in question)
    return (await newDigest(question.algorithm)).update(question.sample).digest();
  if ('files' in question) batch = hashAll(question);
  const step: HashStep = { bytes: 0, digests: [] };
  const deadline = performance.now() + question.ms;
  do {
    const part = (await batch?.next())?.value;
    if (!part) break;
    step.bytes += part.bytes;
    step.digests.push(...part.digests);
  } while (performance.now() < deadline);
  return step;
}

self.onmessage = ({ data }: MessageEvent<Question | Ping>) =>
  data === 'ping'
    ? self.postMessage(data)
    : answer(data).then(
        value => self.postMessage({ value } satisfies Answer),
        error => self.postMessage({ error: String(error) } satisfies Answer)
      );
