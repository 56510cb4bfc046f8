import type { ManifestFailure, ManifestNotice, Prefixes } from './manifest';
import type { SideName } from './result';

/** A host's caveat about the folders that it reads. It hands them to a job when the job starts. */
export type HostNotice = { kind: 'mediaLocationDenied' | 'browserLimits' };

/** Something that a job found which belongs to no single result. `lang` has the words. */
export type Notice =
  | HostNotice
  | ManifestNotice
  /** Comparing again with these as `stripPrefix` would line the sides up. */
  | { kind: 'leadingFolder'; prefixes: Prefixes }
  /** A folder side holds the other side's files one or more levels down. */
  | { kind: 'deeperFolder'; side: SideName; prefix: string }
  | { kind: 'hiddenLeftOut' | 'systemLeftOut'; count: number }
  | { kind: 'onlySystemFilesDiffer' }
  | { kind: 'maybeSameSource' }
  | { kind: 'moved'; pairs: number; duplicates: number; noCopy: number; unchecked: number }
  | { kind: 'hashesReused' | 'oldHashesReused'; time: number }
  | { kind: 'baseIncomplete' }
  | { kind: 'extended'; added: number; carried: number; gone: number };

/** Why a job failed or was refused. `name` is the display name of the pick at fault. */
export type Failure =
  | ManifestFailure
  | {
      kind: 'storageGone' | 'diskFull' | 'writeFailed' | 'unreadable' | 'outputChanged';
      name: string;
    }
  | { kind: 'baseMisaligned'; name: string; prefix: string }
  | { kind: 'tooManyEntries' | 'tooDeep'; name: string }
  | { kind: 'sameSource' | 'outputIsBase' | 'historyFull' | 'historyDamaged' }
  | { kind: 'unexpected'; detail: string };
