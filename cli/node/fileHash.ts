import { fstatSync } from 'node:fs';
import { CHUNK_BYTES, HEAD_BYTES, type Digest, type FileToHash } from '@/engine';
import { SHA256, type Digester, type RunningDigest } from './digests';
import { reasonOf } from './faults';
import { loadKernel, type Kernel } from './kernel';
import { OpenFile } from './openFile';
import { UncachedFile } from './uncachedFile';

/** The hashing of one file, a chunk at a time. With a `kernel`, it reads past the cache. */
export class FileHash {
  /** Set by the last step. */
  digest: Digest | null = null;
  /** The furthest that it has read. */
  bytes = 0;
  private position = 0;
  private file: OpenFile | null = null;
  private whole: RunningDigest | null = null;
  private head: RunningDigest | null = null;

  constructor(
    private readonly wanted: FileToHash,
    private readonly digester: Digester,
    private readonly kernel: Kernel | null
  ) {}

  /** Lets the drive fetch a small file while the ones before it are hashed. */
  request(): void {
    try {
      const file = (this.file ??= this.open());
      if (this.wanted.head === 'only')
        loadKernel()?.advise(file.descriptor, 'willNeed', HEAD_BYTES);
      else if (file instanceof UncachedFile) file.request();
    } catch {
      // Its first step tries again, and gives the reason.
    }
  }

  /** Gives a promise only where it has to wait, since small files would spend their time on them. */
  step(): Promise<void> | void {
    try {
      const file = (this.file ??= this.open());
      const arrival = file instanceof UncachedFile && file.fetch(this.position);
      if (arrival) return arrival.then(() => this.step());
      this.readChunk(file);
    } catch (error) {
      this.digest = { fault: reasonOf(error) };
    }
    if (this.digest) this.close();
  }

  close(): void {
    this.file?.close();
    this.file = null;
  }

  private open(): OpenFile {
    const { uri, size, head } = this.wanted;
    if (this.kernel && head !== 'only')
      return new UncachedFile(uri, size ?? 0, this.digester.chunksAhead, this.kernel);
    const file = new OpenFile(uri);
    if (head === 'only') loadKernel()?.advise(file.descriptor, 'random');
    return file;
  }

  private readChunk(file: OpenFile): void {
    const { size, head } = this.wanted;
    const start = this.position;
    // A device may have no end, and a pipe that has been read once would pass for an empty file.
    if (size === null && start === 0 && !fstatSync(file.descriptor).isFile())
      throw new Error('Not a regular file');

    const limit = head === 'only' ? HEAD_BYTES : Infinity;
    const length = Math.min(CHUNK_BYTES, limit - start);
    const bytes = file.read(length, start);
    const end = start + bytes.length;
    if (file instanceof UncachedFile && file.meter.fetched < end && file.restartDirect()) {
      this.position = 0;
      this.whole = this.head = null;
      return;
    }

    this.position = end;
    this.bytes = Math.max(this.bytes, end);
    if (head && start < HEAD_BYTES)
      (this.head ??= SHA256.begin()).update(bytes.subarray(0, HEAD_BYTES - start));
    // A short read that stops at the listed size is the end, which saves a call for every file.
    const ended = end === start || end === limit || (bytes.length < length && end === size);
    if (!ended || this.whole) (this.whole ??= this.digester.begin()).update(bytes);
    if (!ended) return;
    this.digest = {
      hash: this.whole?.digest('hex') ?? this.digester.of(bytes),
      bytes: end,
      head: this.head?.digest('hex'),
      fromDrive: file instanceof UncachedFile && file.cameFromDrive(end)
    };
  }
}
