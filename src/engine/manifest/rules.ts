import type { ManifestFailure, ManifestNotice } from '@/types';

export const MANIFEST_NOTICE_BLOCKS: Record<ManifestNotice['kind'], boolean> = {
  badLine: true,
  moreBadLines: true,
  conflict: true,
  moreConflicts: true,
  incompleteManifest: true,
  duplicate: false,
  moreDuplicates: false,
  signatureUnchecked: false,
  prefixStripped: false
};

export const MANIFEST_FAILURE_RESUMES: Record<ManifestFailure['kind'], boolean> = {
  flawedManifest: true,
  notAManifest: false,
  lineTooLong: false,
  prefixCollision: false
};
