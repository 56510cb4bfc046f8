import type { HashAlgorithm } from '@/types';
import { Stopped, type JobControl } from '../core/control';
import type { Hasher } from '../core/ports';
import { HashPool, type FileRead } from '../hashing/pool';
import type { Entry } from '../sides/entry';
import type { Root } from '../sides/root';

export type FileEntry = Entry & { uri: string };

export const isFile = (entry: Entry | null): entry is FileEntry =>
  entry !== null && entry.uri !== null && !entry.cause && !entry.leftOut;

interface Request extends FileRead {
  resolve(fromDrive: boolean): void;
  reject(error: unknown): void;
}

/**
 * Reads one folder's files on demand, on its drive's lanes. Each read leaves its entry with a hash,
 * a head or a cause. At a pause those that have begun finish, and the rest reject with `Stopped`.
 */
export class FolderReader {
  private readonly pending = new Set<Request>();
  private readonly pool: HashPool<Request>;
  private position = 0;
  private pumpDue = false;
  private stopped: { error: unknown } | null = null;

  constructor(
    private readonly root: Root,
    hasher: Hasher,
    private readonly control: JobControl
  ) {
    this.pool = new HashPool<Request>(hasher, control, {
      settled: (request, fromDrive) => {
        this.pending.delete(request);
        request.resolve(fromDrive);
      },
      advanced: () => {},
      changed: () => this.applyStopRequest(),
      failed: error => this.stop(error)
    });
  }

  get bytesRead(): number {
    return this.pool.bytesRead;
  }

  get currentPath(): string | undefined {
    return this.pending.values().next().value?.entry.path;
  }

  async readHead(entry: FileEntry): Promise<void> {
    await this.read(entry, { head: 'only' });
  }

  /** Resolves with whether the bytes came from the drive. */
  readWhole(entry: FileEntry, algorithm: HashAlgorithm): Promise<boolean> {
    return this.read(entry, { algorithm });
  }

  /** Abandons every read past a position, and rejects it and all later ones with `error`. */
  stop(error: unknown = new Stopped(), position = -1): void {
    this.stopped ??= { error };
    this.pool.stopAfter(position);
    for (const request of this.pending) {
      if (request.position > position && this.pending.delete(request)) request.reject(error);
    }
  }

  private read(
    entry: FileEntry,
    { head, algorithm }: Pick<Request, 'head' | 'algorithm'>
  ): Promise<boolean> {
    this.applyStopRequest();
    if (this.stopped) return Promise.reject(this.stopped.error);
    // A moment later, so that small files asked for together share a batch.
    if (!this.pumpDue) void Promise.resolve().then(() => this.pump());
    this.pumpDue = true;
    return new Promise((resolve, reject) => {
      const { uri, size } = entry;
      const request = {
        head,
        algorithm,
        uri,
        size,
        entry,
        root: this.root,
        position: this.position++,
        resolve,
        reject
      };
      this.pending.add(request);
      this.pool.add(request);
    });
  }

  private pump(): void {
    this.pumpDue = false;
    this.pool.pump();
  }

  private applyStopRequest(): void {
    const { request } = this.control;
    if (request === 'cancel') this.stop();
    else if (request && !this.stopped)
      this.stop(new Stopped(), Math.min(this.position, this.pool.reach));
  }
}
