import type { HashAlgorithm, Result, SkipReason, Stamp } from '@/types';

/** Files are read and hashed this many bytes at a time. */
export const CHUNK_BYTES = 1024 * 1024;

/** A file's head is this much of its start. Its hash can rule a file out as a copy, never in. */
export const HEAD_BYTES = 4096;

/** What a host throws when it knows the reason. Any other error counts as `unreadable`. */
export class StorageError extends Error {
  constructor(
    readonly fault: SkipReason | 'full',
    message: string = fault
  ) {
    super(message);
  }
}

export interface Child extends Stamp {
  name: string;
  uri: string;
  /** `special`: a link, device or pipe. `badName`: a name that is not valid text. */
  kind: 'file' | 'folder' | 'special' | 'badName';
  /** Set on a file that a snapshot still names, but that has gone or changed since the pick. */
  fault?: SkipReason;
  /** Its SHA-256, where a host that knows the job will want it read the file whole while listing. */
  hash?: string;
}

export interface Description extends Stamp {
  /** Equal for documents that share lanes: the volume, else the provider, else the pick. */
  drive: string;
  /** The physical device, equal for all its volumes. Left out unless the host knows it. */
  device?: string;
  /** Equal for every way to one file or folder, such as links and mounts. Left out if unknown. */
  id?: string;
  /** Its one true path, with `/` between the parts, to tell nested folders. Left out if unknown. */
  place?: string;
}

export interface Reader {
  /** The next 1 to CHUNK_BYTES bytes, never padded, the caller's to keep; null at the end. */
  next(): Promise<Uint8Array | null>;
  /** After the end: as in `Digest`. */
  readonly fromDrive?: boolean;
  /** Never throws. */
  close(): void;
}

export interface Writer {
  write(bytes: Uint8Array): Promise<void>;
  /**
   * Puts all that was written on the drive, then writes these bytes over the file's start. Only
   * `commit` follows it. Left out where the file cannot seek.
   */
  cover?(start: Uint8Array): Promise<void>;
  /** Resolves once the bytes are on the drive and the file is closed. */
  commit(): Promise<void>;
  /** Gives up after a failed write or commit. Never rejects. */
  abort(): Promise<void>;
}

/**
 * The user's files. `test/contract/storage.ts` holds every host to these duties.
 *
 * A pick with `pickedAt` is a snapshot: a fixed set of files. `list` shows no empty folder and no
 * file added since, and gives a `fault` for a file that has gone, where other hosts leave it out or
 * reject its folder. It repeats a listing until the pick is described again. `describe` really
 * reads a file, and rejects if it has gone or changed since it was listed. A pick whose files have
 * all gone counts as a removed drive.
 */
export interface Storage {
  /** Every child, in any order. Rejects rather than return a short or empty list. */
  list(folderUri: string): Promise<Child[]>;
  /** Asks the drive afresh, with the stamp that `list` gives. Rejects if it is out of reach. */
  describe(uri: string): Promise<Description>;
  read(fileUri: string): Promise<Reader>;
  /** Replaces the file's whole content. */
  write(fileUri: string): Promise<Writer>;
  /** Whether two URIs name one file or folder; null when they may and the host cannot tell. */
  same(uri: string, otherUri: string): Promise<boolean | null>;
}

export interface FileToHash {
  uri: string;
  size: number | null;
  /** Asks for the digest's `head`. `only` stops after HEAD_BYTES, as if the file ended there. */
  head?: 'also' | 'only';
}

export interface FileDigest {
  /** In lower-case hex. XXH64 is big-endian, as `xxhsum` prints it. */
  hash: string;
  /** The number really read, up to the end of the file. */
  bytes: number;
  /** The SHA-256 of the first HEAD_BYTES, if it was asked for. */
  head?: string;
  /** True only where the host measured that the bytes came from the drive and not from a cache. */
  fromDrive?: boolean;
}

export type Digest = FileDigest | { fault: SkipReason };

export interface HashStep {
  /** Bytes read in this step. */
  bytes: number;
  /** The files that this step finished, in the order given. */
  digests: Digest[];
}

/**
 * Hashing that moves only when asked, so the engine can show progress inside a file and rest a
 * lane that slows a drive down. Each file is opened once and stays open between steps.
 */
export interface HashBatch {
  /** Reads at least one chunk, and goes on for about `ms`. A bad file is a fault, not a rejection. */
  advance(ms: number): Promise<HashStep>;
  /** Called once, finished or not. A step under way settles within a chunk. Never throws. */
  close(): void;
}

export interface Hasher {
  /** The most batches that can usefully advance at once. */
  maxLanes: number;
  /** The most small files in one batch: above 1 where a call costs more than a small file does. */
  filesPerBatch: number;
  /** SHA-256, unless another algorithm is given. */
  start(files: FileToHash[], algorithm?: HashAlgorithm): HashBatch;
}

export interface AcceleratedHasher extends Hasher {
  /** Hashes bytes with the digest that `start` uses, to be checked against crypto-es. */
  digestSample(bytes: Uint8Array, algorithm?: HashAlgorithm): Promise<string>;
}

/** Where result logs are kept. */
export interface PageStore {
  /** Adds or replaces a page. `get` returns it from now on, stored yet or not. */
  put(logId: string, page: number, results: Result[]): void;
  /** Null for a page that is missing or damaged. */
  get(logId: string, page: number): Promise<Result[] | null>;
  /** Stores what was put, and resolves with how many of this log's pages could not be stored. */
  flush(logId: string): Promise<number>;
}

export interface Host {
  storage: Storage;
  hasher: Hasher;
  pages: PageStore;
  /** How much a backup check may hold, since it grows with its original. */
  memoryBytes?: number;
}
