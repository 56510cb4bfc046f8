import type { SideName } from './result';

export interface ManifestEntry {
  hash: string;
  path: string;
  binaryFlag: boolean;
}

/** What Samesum checks. It writes only SHA-256. */
export type HashAlgorithm = 'SHA-512' | 'SHA-256' | 'SHA-1' | 'MD5' | 'XXH64';

/** Why an entry of a list proves nothing about its file. */
export type ListCause = 'failedInList' | 'noChecksum';

export type OtherAlgorithm = 'MD5' | 'SHA-1' | 'SHA-224' | 'SHA-384' | 'SHA-512';

export type LineProblem =
  'malformed' | 'encoding' | 'noName' | 'badEscape' | 'carriageReturns' | OtherAlgorithm;

/** A leading folder for each side, with its closing `/`, or '' for none. */
export type Prefixes = Record<SideName, string>;

/** What reading a manifest found. */
export type ManifestNotice =
  | { kind: 'badLine'; side: SideName; line: number; problem: LineProblem }
  | { kind: 'moreBadLines'; side: SideName; count: number }
  | { kind: 'duplicate' | 'conflict'; side: SideName; path: string; lines: [number, number] }
  | { kind: 'moreDuplicates' | 'moreConflicts'; side: SideName; count: number }
  | { kind: 'incompleteManifest' | 'signatureUnchecked'; side: SideName }
  | { kind: 'prefixStripped'; side: SideName; prefix: string };

/** Why a manifest was refused. */
export type ManifestFailure =
  | { kind: 'notAManifest'; name: string; problem: LineProblem | 'unfinished' }
  | { kind: 'lineTooLong' | 'flawedManifest' | 'prefixCollision'; name: string; line: number };
