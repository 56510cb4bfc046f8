import { createSHA256, sha256 } from 'hash-wasm';
import type { HashStep } from '@/engine';
import { faultOf } from './fault';

/** `files` starts a new batch; a null among them is a file that is out of reach. */
export type Question = { files?: (File | null)[]; ms: number } | { sample: Uint8Array };
export type Answer = { value: HashStep | string } | { error: string };

// Not the engine's constant: Metro would put the whole engine into each worker.
const CHUNK_BYTES = 1024 * 1024;

const digest = createSHA256();
let batch: AsyncGenerator<HashStep, void> | undefined;
let spare: ArrayBuffer | undefined;

async function* chunksOf(file: File) {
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

async function* hashAll(files: (File | null)[]): AsyncGenerator<HashStep, void> {
  const state = await digest;
  for (const file of files) {
    if (!file) {
      yield { bytes: 0, digests: [{ fault: 'permission' }] };
      continue;
    }
    try {
      state.init();
      let bytes = 0;
      for await (const chunk of chunksOf(file)) {
        state.update(chunk);
        bytes += chunk.length;
        yield { bytes: chunk.length, digests: [] };
      }
      yield { bytes: 0, digests: [{ hash: state.digest(), bytes }] };
    } catch (error) {
      yield { bytes: 0, digests: [{ fault: faultOf(error) }] };
    }
  }
}

async function answer(question: Question) {
  if ('sample' in question) return sha256(question.sample);
  if (question.files) batch = hashAll(question.files);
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

self.onmessage = ({ data }: MessageEvent<Question>) =>
  answer(data).then(
    value => self.postMessage({ value } satisfies Answer),
    error => self.postMessage({ error: String(error) } satisfies Answer)
  );
