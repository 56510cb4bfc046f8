import type { SideName } from './picks';

export interface ManifestEntry {
  hash: string;
  path: string;
  binaryFlag: boolean;
}

/** What Samesum checks. It writes only SHA-256. */
export type HashAlgorithm = 'SHA-512' | 'SHA-256' | 'SHA-1' | 'MD5' | 'XXH64';

/** Why an entry of a list proves nothing about its file. */
export type ListCause = 'failedInList' | 'noChecksum';

/** A line's problem in jobs stored by version 1.0, which read only SHA-256. */
export type OtherAlgorithm = 'MD5' | 'SHA-1' | 'SHA-224' | 'SHA-384' | 'SHA-512';

export type LineProblem =
  | 'malformed'
  | 'encoding'
  | 'noName'
  | 'badEscape'
  | 'carriageReturns'
  | 'shortChecksum'
  | 'badChecksum'
  | 'badRow'
  | 'shortened'
  | 'piece'
  | 'brokenXml'
  | 'entity'
  | OtherAlgorithm;

/** Why a file has no entry that can be checked. */
export type FileProblem = LineProblem | 'unfinished' | 'unknownLayout' | 'noChecksums';

/** Why pasted text is not a checksum. */
export type ChecksumProblem =
  | { kind: 'empty' | 'notHex' | 'several' }
  | { kind: 'length'; digits: number }
  | { kind: 'otherAlgorithm'; algorithm: string }
  | { kind: 'wrongLength'; algorithm: string; digits: number };

/** A leading folder for each side, with its closing `/`, or '' for none. */
export type Prefixes = Record<SideName, string>;

/** Null in a job that has no two sides. */
export type ManifestSide = SideName | null;

/** What reading a manifest found. */
export type ManifestNotice =
  | { kind: 'badLine'; side: ManifestSide; line: number; problem: LineProblem }
  | { kind: 'moreBadLines'; side: ManifestSide; count: number }
  | { kind: 'duplicate' | 'conflict'; side: ManifestSide; path: string; lines: [number, number] }
  | { kind: 'moreDuplicates' | 'moreConflicts'; side: ManifestSide; count: number }
  | { kind: 'incompleteManifest' | 'signatureUnchecked'; side: ManifestSide }
  /** A file is listed only in an algorithm that is not checked. Names the first such line. */
  | { kind: 'uncheckedAlgorithm'; side: ManifestSide; line: number; algorithm: string }
  /** A media hash list leaves subfolders to lists of their own. */
  | { kind: 'nestedLists'; side: ManifestSide }
  /** Every shared path differs. */
  | { kind: 'maybeOtherAlgorithm'; side: SideName }
  /** The same, of only one path, which is more likely to have changed. */
  | { kind: 'changedOrOtherAlgorithm' }
  /** No path is shared, and the list's form may be the reason. */
  | { kind: 'maybeExtraColumn' | 'maybeNotTheBag'; side: SideName }
  | { kind: 'prefixStripped'; side: ManifestSide; prefix: string };

/** Why a manifest was refused. */
export type ManifestFailure =
  | { kind: 'notAManifest'; name: string; problem: FileProblem; forOneFile?: true }
  | { kind: 'otherAlgorithm'; name: string; algorithm: string }
  | { kind: 'noCommonAlgorithm'; left: HashAlgorithm[]; right: HashAlgorithm[] }
  | { kind: 'notPlainSha256'; name: string }
  | { kind: 'notAChecksum'; problem: ChecksumProblem }
  | { kind: 'lineTooLong' | 'flawedManifest' | 'prefixCollision'; name: string; line: number };
