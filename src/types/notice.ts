import type { SideName } from './result';

export type OtherAlgorithm = 'MD5' | 'SHA-1' | 'SHA-224' | 'SHA-384' | 'SHA-512';

export type LineProblem =
  'malformed' | 'encoding' | 'noName' | 'badEscape' | 'carriageReturns' | OtherAlgorithm;

/** A leading folder for each side, with its closing `/`, or '' for none. */
export type Prefixes = Record<SideName, string>;

/** Something that a job found which belongs to no single result. `lang` has the words. */
export type Notice =
  | { kind: 'badLine'; side: SideName; line: number; problem: LineProblem }
  | { kind: 'moreBadLines'; side: SideName; count: number }
  | { kind: 'duplicate' | 'conflict'; side: SideName; path: string; lines: [number, number] }
  | { kind: 'moreDuplicates' | 'moreConflicts'; side: SideName; count: number }
  | { kind: 'incompleteManifest' | 'signatureUnchecked'; side: SideName }
  /** Comparing again with these as `stripPrefix` would line the sides up. */
  | { kind: 'leadingFolder'; prefixes: Prefixes }
  /** A folder side holds the other side's files one or more levels down. */
  | { kind: 'deeperFolder'; side: SideName; prefix: string }
  | { kind: 'prefixStripped'; side: SideName; prefix: string }
  | { kind: 'hiddenLeftOut' | 'systemLeftOut'; count: number }
  | { kind: 'onlySystemFilesDiffer' }
  | { kind: 'maybeSameSource' }
  | { kind: 'mediaLocationDenied' }
  | { kind: 'moved'; pairs: number; duplicates: number; noCopy: number; unchecked: number }
  | { kind: 'hashesReused' | 'oldHashesReused'; time: number }
  | { kind: 'baseIncomplete' }
  | { kind: 'extended'; added: number; carried: number; gone: number };

/** Why a job failed or was refused. `name` is the display name of the pick at fault. */
export type Failure =
  | {
      kind: 'storageGone' | 'diskFull' | 'writeFailed' | 'unreadable' | 'outputChanged';
      name: string;
    }
  | { kind: 'notAManifest'; name: string; problem: LineProblem | 'unfinished' }
  | { kind: 'lineTooLong' | 'flawedManifest' | 'prefixCollision'; name: string; line: number }
  | { kind: 'baseMisaligned'; name: string; prefix: string }
  | { kind: 'tooManyEntries' | 'tooDeep'; name: string }
  | { kind: 'sameSource' | 'outputIsBase' | 'historyFull' | 'historyDamaged' }
  | { kind: 'unexpected'; detail: string };
