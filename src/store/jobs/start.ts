import { newJob } from '@/engine/job';
import { holdsManifest } from '@/engine/manifest/output';
import { areRecent } from '@/engine/verdict';
import type { CompareJob, CompareRequest, Filters, HashJob, Job, Prefixes, Side } from '@/types';
import { inDialogue } from '../dialogue';
import { hashDraftChanged, sideChanged, type SideDraft } from '../drafts';
import { createManifestFor } from '../picks';
import { selectIncludeHidden } from '../selectors';
import type { AppThunk, RootState } from '../types';
import { admit, regainPicks } from './admission';

// Each of these resolves with the new job's id, or with null if no job was started.

const PLAIN_COMPARE = {
  type: 'compare',
  stripPrefix: { left: '', right: '' },
  findMoved: false,
  unchangedSince: null
} as const;

const filtersOf = ({ includeHidden, ignoreSystem }: Filters): Filters => ({
  includeHidden,
  ignoreSystem
});

const filtersFor = (state: RootState, tab: 'hash' | 'compare'): Filters => ({
  includeHidden: selectIncludeHidden(state, tab),
  ignoreSystem: state.settings.ignoreSystem
});

function sideOf(draft: SideDraft): Side | null {
  const ref = draft[draft.kind];
  return ref && { kind: draft.kind, ref };
}

export const startHash = () =>
  inDialogue(async (dispatch, getState, { platform }) => {
    const state = getState();
    const { source, output, base } = state.drafts.hash;
    if (!source || !output) return null;
    const { lineEnding } = state.settings;
    const request = {
      type: 'hash',
      source,
      output,
      base,
      lineEnding,
      ...filtersFor(state, 'hash')
    } as const;
    const id = await dispatch(admit(newJob(platform.newId(), request)));
    if (id === null) return null;
    // Forgetting the output means that a second tap cannot overwrite this manifest.
    const kept = platform.documents.foldersAreSnapshots ? null : source;
    dispatch(hashDraftChanged({ source: kept, output: null, base: null }));
    return id;
  });

export const startCompare = () =>
  inDialogue(async (dispatch, getState, { platform }) => {
    const state = getState();
    const left = sideOf(state.drafts.compare.left);
    const right = sideOf(state.drafts.compare.right);
    if (!left || !right) return null;
    const request = { ...PLAIN_COMPARE, left, right, ...filtersFor(state, 'compare') };
    const id = await dispatch(admit(newJob(platform.newId(), request)));
    if (id !== null && platform.documents.foldersAreSnapshots) {
      dispatch(sideChanged({ side: 'left', folder: null }));
      dispatch(sideChanged({ side: 'right', folder: null }));
    }
    return id;
  });

const followUp =
  (job: Job, afresh: boolean): AppThunk<Promise<string | null>> =>
  async dispatch => {
    const regained = await dispatch(regainPicks(job, afresh));
    return regained && dispatch(admit(regained));
  };

function compareAgain(earlier: CompareJob, afresh: boolean, changes: Partial<CompareJob> = {}) {
  const { left, right, stripPrefix, unchangedSince } = earlier;
  const request: CompareRequest = {
    ...PLAIN_COMPARE,
    ...filtersOf(earlier),
    left,
    right,
    stripPrefix,
    unchangedSince
  };
  return inDialogue((dispatch, _, { platform }) =>
    dispatch(followUp({ ...newJob(platform.newId(), request), ...changes }, afresh))
  );
}

/**
 * Looks at a comparison another way, without reading again the files that it has just hashed.
 * A search for moved files uses older hashes too, as it does not hope for "Identical".
 */
function refine(earlier: CompareJob, changes: Partial<CompareRequest>) {
  const { log, mediaLocationDenied } = earlier;
  const hashesFrom = earlier.hashesFrom ?? earlier.updatedAt;
  const reuses = earlier.bytesDone > 0 && (changes.findMoved || areRecent(hashesFrom, Date.now()));
  const reused = reuses ? { earlierLogs: [log], hashesFrom, mediaLocationDenied } : {};
  return compareAgain(earlier, false, { ...changes, ...reused });
}

export const runAgain = (job: CompareJob) => compareAgain(job, true);
export const findMovedFiles = (job: CompareJob) => refine(job, { findMoved: true });
export const ignoreSystemFiles = (job: CompareJob) => refine(job, { ignoreSystem: true });
export const compareWithoutPrefix = (job: CompareJob, stripPrefix: Prefixes) =>
  refine(job, { stripPrefix });

export const canFindMoved = ({ state, findMoved, counts }: CompareJob) =>
  state === 'completed' && !findMoved && counts.leftOnly > 0 && counts.rightOnly > 0;

/** Compares a hash job's manifest with its folder. */
export const verify = (job: HashJob) =>
  inDialogue(async (dispatch, _, { platform, pages }) => {
    // The job's date says nothing about a manifest that has been replaced since.
    const intact = await holdsManifest(job, 'completed', {
      storage: platform.storage,
      pages
    }).catch(() => false);
    const request: CompareRequest = {
      ...PLAIN_COMPARE,
      ...filtersOf(job),
      left: { kind: 'manifest', ref: job.output },
      right: { kind: 'folder', ref: job.source },
      unchangedSince: intact ? job.updatedAt : null
    };
    return dispatch(followUp(newJob(platform.newId(), request), true));
  });

/** Writes a new manifest: a hash job's lines, and the files that its folder has gained since. */
export const addNewFiles = (job: HashJob) =>
  inDialogue(async (dispatch, _, { platform }) => {
    const { source, lineEnding } = job;
    const output = await createManifestFor(platform.documents, source, true);
    if (!output) return null;
    const request = {
      type: 'hash',
      ...filtersOf(job),
      source,
      output,
      base: job.output,
      lineEnding
    } as const;
    return dispatch(followUp(newJob(platform.newId(), request), true));
  });
