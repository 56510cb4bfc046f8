import { noticesOf } from '@/engine';
import type { Job, Notice } from '@/types';

type Place = 'banner' | 'badLines' | 'duplicates' | 'conclusion' | 'footnote';

/**
 * A notice gets a banner of its own unless it is listed here. Kinds that come by the hundred share
 * one. Conclusions and footnotes arrive late, so they go below the rows, which then stay put.
 */
const PLACES: Partial<Record<Notice['kind'], Place>> = {
  badLine: 'badLines',
  moreBadLines: 'badLines',
  duplicate: 'duplicates',
  conflict: 'duplicates',
  moreDuplicates: 'duplicates',
  moreConflicts: 'duplicates',
  moved: 'conclusion',
  leadingFolder: 'conclusion',
  deeperFolder: 'conclusion',
  onlySystemFilesDiffer: 'conclusion',
  onlySystemFilesMissing: 'conclusion',
  discardedFilesDiffer: 'conclusion',
  maybeSameSource: 'conclusion',
  hiddenLeftOut: 'footnote',
  systemLeftOut: 'footnote',
  outsideList: 'footnote',
  manifestsLeftOut: 'footnote',
  emptyFolders: 'footnote',
  prefixStripped: 'footnote',
  hashesReused: 'footnote',
  saidDifferentPlaces: 'footnote',
  saidSameFolder: 'footnote',
  saidSeparateDrives: 'footnote',
  saidOffOriginalDrive: 'footnote',
  saidListedDrive: 'footnote',
  saidSameDrive: 'footnote',
  browserLimits: 'footnote'
};

export const noticesAt = (job: Job, place: Place) =>
  noticesOf(job).filter(({ kind }) => (PLACES[kind] ?? 'banner') === place);
