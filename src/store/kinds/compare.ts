import { areRecent, hashOutput, holdsManifest, newJob, SIDES } from '@/engine';
import type { CompareJob, CompareRequest, HashJob, Prefixes, Side } from '@/types';
import { userAction } from '../actions/prompts';
import { filtersFor, filtersOf, followUp } from '../actions/start';
import { submitJob } from '../actions/submit';
import { sideChanged, type SideDraft } from '../state/drafts';

// Each of these resolves with the new job's id, or with null if no job was started.

const PLAIN_COMPARE = {
  type: 'compare',
  stripPrefix: { left: '', right: '' },
  findMoved: false,
  unchangedSince: null
} as const;

function sideOf(draft: SideDraft): Side | null {
  const ref = draft[draft.kind];
  return ref && { kind: draft.kind, ref };
}

export const startCompare = () =>
  userAction(async (dispatch, getState, { platform }) => {
    const state = getState();
    const left = sideOf(state.drafts.compare.left);
    const right = sideOf(state.drafts.compare.right);
    if (!left || !right) return null;
    const request = { ...PLAIN_COMPARE, left, right, ...filtersFor(state, 'compare') };
    const id = await dispatch(submitJob(newJob(platform.newId(), request)));
    for (const side of SIDES) {
      const isSnapshot = state.drafts.compare[side].folder?.pickedAt !== undefined;
      if (id !== null && isSnapshot) dispatch(sideChanged({ side, folder: null }));
    }
    return id;
  });

function compareAgain(previous: CompareJob, afresh: boolean, changes: Partial<CompareJob> = {}) {
  const { left, right, stripPrefix, unchangedSince } = previous;
  const request: CompareRequest = {
    ...PLAIN_COMPARE,
    ...filtersOf(previous),
    left,
    right,
    stripPrefix,
    unchangedSince
  };
  return userAction((dispatch, _, { platform }) =>
    dispatch(followUp({ ...newJob(platform.newId(), request), ...changes }, afresh))
  );
}

/**
 * Looks at a comparison another way, without reading again the files that it has just hashed.
 * A search for moved files uses older hashes too, as it does not hope for "Identical".
 */
function refine(previous: CompareJob, changes: Partial<CompareRequest>) {
  const { log, hostNotices } = previous;
  const hashesFrom = previous.hashesFrom ?? previous.updatedAt;
  const reuses = previous.bytesDone > 0 && (changes.findMoved || areRecent(hashesFrom, Date.now()));
  const reused = reuses ? { earlierLogs: [log], hashesFrom, hostNotices } : {};
  return compareAgain(previous, false, { ...changes, ...reused });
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
  userAction(async (dispatch, _, { platform, pages }) => {
    // The job's date says nothing about a manifest that has been replaced since.
    const intact = await holdsManifest(hashOutput(job), 'completed', {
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
