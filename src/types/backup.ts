import type { FileRef, Filters, FolderRef, Side, Whereabouts } from './picks';
import type { JobRecord, Progress, Reading } from './record';
import type { LineEnding } from './settings';

/** A number of files and their size. A manifest may not give sizes. */
export interface Amount {
  files: number;
  bytes: number | null;
}

export interface BackupFindings extends Whereabouts {
  found: number;
  missing: Amount;
  /** Of its copies; null if it has none. */
  reading: Reading | null;
  /** The deepest folder that holds all the copies, and how many folders they are in. */
  folder: string;
  folders: number;
  renamed: number;
  /** Files and folders that could not be read, and so might hold what is missing. */
  unreadable: number;
}

export interface BackupSummary {
  /** All the files that were read, the empty ones too. */
  original: Amount;
  empty: number;
  /** The files that at least one backup lacks. */
  missing: Amount;
  /** The largest groups first. `extension` is in capitals, and '' for none. */
  missingByExtension: (Amount & { extension: string })[];
  /** The first hundred pages of the log that hold a missing file, for a list to start from. */
  missingPages: number[];
  backups: BackupFindings[];
}

/** An older job's reading of the original, which serves while the original is unplugged. */
export interface Basis extends Pick<Progress, 'log' | 'notices' | 'readings' | 'manifests'> {
  /** The check whose record this job replaces once it completes. */
  supersedes: string | null;
  /** Manifests that were written from that reading, and may lie in the original by now. */
  outputs: FileRef[];
  /** By backup: what that job found there, or null for one to read now. */
  kept: (BackupFindings | null)[];
}

export interface BackupRequest extends Filters {
  type: 'backup';
  original: Side;
  backups: FolderRef[];
  /** A backup on the original's own drive counts. */
  acceptSameDrive: boolean;
  /** By backup, for a manifest: whether the user said that it is on the drive which that describes. */
  onListedDrive?: boolean[];
  /** The manifest's modification time when the user said so. */
  manifestModified?: number | null;
  /** Where to write the original's manifest too. */
  output: FileRef | null;
  lineEnding: LineEnding;
  basis?: Basis | null;
  /** Replaces the basis once the original is seen to have changed. Logs up to `afterLog` are from before. */
  restart?: { dropped: string[]; outputs: FileRef[]; afterLog: number };
  /** Set when the job completes. */
  summary?: BackupSummary;
}

export type BackupJob = JobRecord & BackupRequest;

export type BackupVerdict = 'backedUp' | 'missing' | 'inconclusive' | 'unfinished';
