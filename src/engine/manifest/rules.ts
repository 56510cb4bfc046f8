import type { ManifestFailure, ManifestNotice } from '@/types';

export const MANIFEST_NOTICE_BLOCKS: Record<ManifestNotice['kind'], boolean> = {
  badLine: true,
  moreBadLines: true,
  conflict: true,
  moreConflicts: true,
  incompleteManifest: true,
  uncheckedAlgorithm: true,
  nestedLists: true,
  maybeOtherAlgorithm: true,
  maybeExtraColumn: true,
  maybeNotTheBag: true,
  changedOrOtherAlgorithm: false,
  duplicate: false,
  moreDuplicates: false,
  signatureUnchecked: false,
  prefixStripped: false
};

export const MANIFEST_FAILURE_RESUMES: Record<ManifestFailure['kind'], boolean> = {
  flawedManifest: true,
  notAManifest: false,
  otherAlgorithm: false,
  noCommonAlgorithm: false,
  notPlainSha256: false,
  notAChecksum: false,
  lineTooLong: false,
  prefixCollision: false
};
