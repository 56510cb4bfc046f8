import type { HashAlgorithm, ListCause } from './manifest';
import type { FileRef, Stamp } from './picks';
import type { JobRecord } from './record';

/** `checksum` is in lower-case hex, and its length gives the algorithm. */
export type Expected = ({ checksum: string } | { list: FileRef }) & {
  /** Giving the same one again is a new question, since the file or the list may have changed. */
  givenAt?: number;
};

/** The checksum that a file was held against. */
export interface Listed {
  hash: string | null;
  /** Why a list's entry has no hash. */
  cause: ListCause | null;
  /** Null unless a list names it. It may have another name than the file. */
  path: string | null;
  line: number | null;
}

export interface FileFindings {
  stamp: Stamp;
  digests: Partial<Record<HashAlgorithm, string>>;
  /** What `listed` was taken from. The user may have given something else since. */
  expected: Expected | null;
  /** Null if nothing is expected, or the list has neither the file's name nor its checksum. */
  listed: Listed | null;
}

export interface FileRequest {
  type: 'file';
  file: FileRef;
  expected: Expected | null;
  /** The SHA-256 is computed even if another algorithm is expected. */
  withSha256: boolean;
  /** Set when the job completes. */
  findings?: FileFindings;
}

export type FileJob = JobRecord & FileRequest;

/** `hashed`: nothing is expected. `inconclusive`: the list's entry is flawed. */
export type FileVerdict =
  'hashed' | 'matches' | 'differs' | 'notListed' | 'inconclusive' | 'unfinished';
