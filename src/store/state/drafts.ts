import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Acceptance, Expected, FileRef, FolderRef, Side, SideName } from '@/types';
import { settingsChanged } from './settings';

export interface HashDraft {
  source: FolderRef | null;
  output: FileRef | null;
  /** The manifest to add new files to. */
  base: FileRef | null;
  /** Null follows the setting. */
  includeHidden: boolean | null;
}

/** A side keeps a pick of each kind, so that switching kinds loses nothing. */
export interface SideDraft extends Record<Side['kind'], FileRef | null> {
  kind: Side['kind'];
}

export interface CompareDraft extends Record<SideName, SideDraft> {
  includeHidden: boolean | null;
}

const noSide: SideDraft = { kind: 'folder', folder: null, manifest: null };

export interface BackupDraft {
  original: SideDraft;
  backups: FolderRef[];
  includeHidden: boolean | null;
}

/** The drafts that have the hidden files switch. */
export type DraftName = 'hash' | 'compare' | 'backup';

export interface Drafts {
  /** For the next check of one file. */
  expected: Expected | null;
  /** The ticks on a manifest update that is not written yet, by job. */
  ticks: Partial<Record<string, Acceptance>>;
  backup: BackupDraft;
  hash: HashDraft;
  compare: CompareDraft;
}

const initialState: Drafts = {
  expected: null,
  ticks: {},
  backup: { original: noSide, backups: [], includeHidden: null },
  hash: { source: null, output: null, base: null, includeHidden: null },
  compare: { left: noSide, right: noSide, includeHidden: null }
};

/** What the screens hold before a job starts. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    hashDraftChanged({ hash }, action: PayloadAction<Partial<HashDraft>>) {
      Object.assign(hash, action.payload);
    },
    sideChanged({ compare }, action: PayloadAction<{ side: SideName } & Partial<SideDraft>>) {
      const { side, ...changes } = action.payload;
      Object.assign(compare[side], changes);
    },
    backupDraftChanged({ backup }, action: PayloadAction<Partial<BackupDraft>>) {
      Object.assign(backup, action.payload);
    },
    expectedChanged(state, action: PayloadAction<Expected | null>) {
      state.expected = action.payload;
    },
    ticksChanged({ ticks }, action: PayloadAction<{ jobId: string; accept: Acceptance }>) {
      ticks[action.payload.jobId] = action.payload.accept;
    },
    sidesSwapped({ compare }) {
      [compare.left, compare.right] = [compare.right, compare.left];
    },
    includeHiddenChanged(state, action: PayloadAction<{ tab: DraftName; value: boolean | null }>) {
      state[action.payload.tab].includeHidden = action.payload.value;
    }
  },
  extraReducers: builder =>
    builder.addCase(settingsChanged, ({ hash, compare, backup }, { payload }) => {
      if ('includeHiddenDefault' in payload)
        hash.includeHidden = compare.includeHidden = backup.includeHidden = null;
    })
});

export const {
  backupDraftChanged,
  expectedChanged,
  hashDraftChanged,
  sideChanged,
  sidesSwapped,
  ticksChanged,
  includeHiddenChanged
} = draftsSlice.actions;

export const picksInDrafts = ({ expected, hash, backup, compare: { left, right } }: Drafts) => [
  expected && 'list' in expected ? expected.list : null,
  ...[backup.original.folder, backup.original.manifest, ...backup.backups],
  ...[hash.source, hash.output, hash.base],
  ...[left.folder, left.manifest, right.folder, right.manifest]
];

/** A draft keeps no snapshot for the next job, since it would not show what has changed. */
export const isLasting = (ref: FileRef | null) => ref?.pickedAt === undefined;
