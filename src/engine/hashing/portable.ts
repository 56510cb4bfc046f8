import type { HashAlgorithm } from '@/types';
import { faultOf } from '../core/errors';
import {
  HEAD_BYTES,
  type Digest,
  type FileDigest,
  type FileToHash,
  type HashBatch,
  type Hasher,
  type HashStep,
  type Reader,
  type Storage
} from '../core/ports';
import { yieldToUi } from '../util/yieldToUi';
import { startDigest, type RunningDigest } from './digests';

// A whole chunk takes Hermes a third of a second or more, so taps get their turn between parts.
const PART_BYTES = 8 * 1024;

interface OpenFile {
  reader: Reader;
  whole: RunningDigest;
  head: RunningDigest | undefined;
  bytes: number;
  /** Where to stop, if the file does not end first. */
  limit: number;
}

class PortableBatch implements HashBatch {
  private file: OpenFile | undefined;
  private finished = 0;
  private bytes = 0;
  private closed = false;

  constructor(
    private readonly storage: Storage,
    private readonly files: FileToHash[],
    private readonly algorithm: HashAlgorithm
  ) {}

  async advance(ms: number): Promise<HashStep> {
    const end = performance.now() + ms;
    const before = this.bytes;
    const digests: Digest[] = [];
    do {
      const digest = await this.readChunk().catch((error: unknown) => ({ fault: faultOf(error) }));
      // A close that came while the file was still opening had nothing to close.
      if (digest || this.closed) this.closeFile();
      if (digest) {
        digests.push(digest);
        this.finished++;
      }
    } while (!this.closed && this.finished < this.files.length && performance.now() < end);
    return { bytes: this.bytes - before, digests };
  }

  close(): void {
    this.closed = true;
    this.closeFile();
  }

  private closeFile(): void {
    this.file?.reader.close();
    this.file = undefined;
  }

  private async open({ uri, head }: FileToHash): Promise<OpenFile> {
    return {
      reader: await this.storage.read(uri),
      whole: startDigest(this.algorithm),
      head: head && startDigest('SHA-256'),
      bytes: 0,
      limit: head === 'only' ? HEAD_BYTES : Infinity
    };
  }

  /** Gives the current file's digest once it has ended. */
  private async readChunk(): Promise<FileDigest | null> {
    const file = (this.file ??= await this.open(this.files[this.finished]));
    const chunk = (await file.reader.next())?.subarray(0, file.limit - file.bytes);
    if (!chunk) return digestOf(file);
    if (file.bytes < HEAD_BYTES) file.head?.update(chunk.subarray(0, HEAD_BYTES - file.bytes));
    for (let at = 0; at < chunk.length; at += PART_BYTES) {
      if (this.closed) return null;
      file.whole.update(chunk.subarray(at, at + PART_BYTES));
      await yieldToUi();
    }
    file.bytes += chunk.length;
    this.bytes += chunk.length;
    return file.bytes === file.limit ? digestOf(file) : null;
  }
}

const digestOf = ({ reader, whole, head, bytes }: OpenFile): FileDigest => ({
  hash: whole.finish(),
  bytes,
  head: head?.finish(),
  fromDrive: reader.fromDrive
});

/** Hashes in plain JavaScript. It works on every host, on the JavaScript thread. */
export const portableHasher = (storage: Storage): Hasher => ({
  maxLanes: 1,
  filesPerBatch: 1,
  start: (files, algorithm = 'SHA-256') => new PortableBatch(storage, files, algorithm)
});
