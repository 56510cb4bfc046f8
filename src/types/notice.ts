import type { ManifestFailure, ManifestNotice, Prefixes } from './manifest';
import type { SideName } from './picks';

/** A host's caveat, or the user's answer to what it could not tell. A job gets them as it starts. */
export type HostNotice = {
  kind:
    | 'mediaLocationDenied'
    | 'browserLimits'
    | 'saidDifferentPlaces'
    | 'saidSameFolder'
    | 'saidSeparateDrives'
    | 'saidOffOriginalDrive'
    | 'saidListedDrive'
    | 'saidSameDrive';
};

export type BackupNotice =
  | { kind: 'originalChanged'; dropped: string[] }
  | { kind: 'onOriginalDrive' | 'listedDriveUnknown' | 'noChecksumMatches'; name: string }
  | { kind: 'onlySystemFilesMissing' }
  | { kind: 'sharedDrive'; names: [string, string] }
  | { kind: 'unreadInBackup'; name: string; count: number };

export type BackupFailure =
  | { kind: 'backupsOverlap'; names: [string, string] }
  | { kind: 'backupIsOriginal' | 'cannotSaveList' | 'pickOutdated'; name: string }
  | { kind: 'tooManyOriginals'; name: string; limit: number }
  | { kind: 'tooManyBackups' };

/** Something that a job found which belongs to no single result. `lang` has the words. */
export type Notice =
  | HostNotice
  | ManifestNotice
  | BackupNotice
  /** Comparing again with these as `stripPrefix` would line the sides up. */
  | { kind: 'leadingFolder'; prefixes: Prefixes }
  /** A folder side holds the other side's files one or more levels down. */
  | { kind: 'deeperFolder'; side: SideName; prefix: string }
  | { kind: 'hiddenLeftOut' | 'systemLeftOut' | 'outsideList'; count: number }
  | { kind: 'manifestsLeftOut'; count: number; paths: string[] }
  | { kind: 'emptyFolders'; side: SideName | null; count: number; paths: string[] }
  | { kind: 'onlySystemFilesDiffer' }
  /** Likewise, but `count` of them lie in a trash or recovery folder. */
  | { kind: 'discardedFilesDiffer'; count: number; folders: string[] }
  | { kind: 'maybeSameSource' | 'keptChanging' }
  /** `noCopy` counts files on the left. Version 1.0 did not look at those on the right. */
  | {
      kind: 'moved';
      pairs: number;
      duplicates: number;
      noCopy: number;
      noCopyRight?: number;
      unchecked: number;
    }
  /** Only jobs stored by version 1.0 have the second. */
  | { kind: 'hashesReused' | 'oldHashesReused'; time: number }
  | { kind: 'baseIncomplete' }
  | { kind: 'extended'; added: number; carried: number; gone: number; renamed?: number }
  /** Files that moved with their folder and have other content, and so kept their old hash. */
  | { kind: 'movedSuspects'; count: number; paths: string[] };

/** Why a job failed or was refused. `name` is the display name of the pick at fault. */
export type Failure =
  | ManifestFailure
  | BackupFailure
  | {
      kind: 'storageGone' | 'diskFull' | 'writeFailed' | 'unreadable' | 'outputChanged';
      name: string;
    }
  | { kind: 'baseMisaligned'; name: string; prefix: string }
  | {
      kind: 'tooManyEntries' | 'tooDeep' | 'nothingToHash' | 'fileChanged' | 'algorithmUnproven';
      name: string;
    }
  | { kind: 'sameSource' | 'outputIsBase' | 'historyFull' | 'historyDamaged' | 'stalled' }
  | { kind: 'unexpected'; detail: string };
