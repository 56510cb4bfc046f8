import { SHA256Algo, WordArray } from 'crypto-es';
import { faultOf } from '../core/errors';
import type {
  Digest,
  FileToHash,
  HashBatch,
  Hasher,
  HashStep,
  Reader,
  Storage
} from '../core/ports';
import { yieldToUi } from '../util/yieldToUi';

// A whole chunk takes Hermes a third of a second, so taps get their turn between parts of it.
const PART_BYTES = 16 * 1024;

// Given a bare Uint8Array, crypto-es returns one wrong hash for every input.
const words = (bytes: Uint8Array) => WordArray.create(bytes);

export const portableDigest = (bytes: Uint8Array): string =>
  SHA256Algo.create().finalize(words(bytes)).toString();

class PortableBatch implements HashBatch {
  private readonly sha = SHA256Algo.create();
  private reader: Reader | undefined;
  private bytes = 0;
  private closed = false;

  constructor(
    private readonly storage: Storage,
    private readonly file: FileToHash
  ) {}

  async advance(ms: number): Promise<HashStep> {
    const before = this.bytes;
    const digest = await this.readFor(ms).catch((error: unknown) => ({ fault: faultOf(error) }));
    // A close that came while the file was still opening had nothing to close.
    if (this.closed) this.close();
    return { bytes: this.bytes - before, digests: digest ? [digest] : [] };
  }

  close(): void {
    this.closed = true;
    this.reader?.close();
    this.reader = undefined;
  }

  private async readFor(ms: number): Promise<Digest | null> {
    const end = performance.now() + ms;
    const reader = (this.reader ??= await this.storage.read(this.file.uri));
    do {
      const chunk = await reader.next();
      if (!chunk) return { hash: this.sha.finalize().toString(), bytes: this.bytes };
      for (let at = 0; at < chunk.length && !this.closed; at += PART_BYTES) {
        this.sha.update(words(chunk.subarray(at, at + PART_BYTES)));
        await yieldToUi();
      }
      this.bytes += chunk.length;
    } while (!this.closed && performance.now() < end);
    return null;
  }
}

/** SHA-256 through crypto-es. It works on every host, on the JavaScript thread. */
export const portableHasher = (storage: Storage): Hasher => ({
  maxLanes: 1,
  filesPerBatch: 1,
  start: ([file]) => new PortableBatch(storage, file)
});
