import {
  borrowingFrom,
  differencesIn,
  newJob,
  picksOf,
  SIDES,
  withMissingHashes,
  type JobControl
} from '@/engine';
import type {
  CompareJob,
  CompareRequest,
  HashJob,
  Prefixes,
  Result,
  Side,
  SideName,
  UpdateJob
} from '@/types';
import { showProblem, userAction } from '../actions/prompts';
import { refreshPick } from '../actions/restorePicks';
import { filtersFor, filtersOf, followUp } from '../actions/start';
import { submitJob } from '../actions/submit';
import type { Step } from '../actions/thunk';
import { includeHiddenChanged, isLasting, sideChanged } from '../state/drafts';

// Each of these resolves with the new job's id, or with null if no job was started.

const PLAIN_COMPARE = {
  type: 'compare',
  stripPrefix: { left: '', right: '' },
  findMoved: false,
  unchangedSince: null
} as const;

const sideFromDraft =
  (side: SideName): Step<Side> =>
  async (dispatch, getState) => {
    const { kind, [kind]: picked } = getState().drafts.compare[side];
    const ref = picked && (await dispatch(refreshPick({ kind, ref: picked, side })));
    if (ref && ref !== picked) dispatch(sideChanged({ side, [kind]: ref }));
    return ref && { kind, ref };
  };

export const startCompare = () =>
  userAction(async (dispatch, getState, { platform }) => {
    const left = await dispatch(sideFromDraft('left'));
    const right = left && (await dispatch(sideFromDraft('right')));
    if (!left || !right) return null;
    const request = { ...PLAIN_COMPARE, left, right, ...filtersFor(getState(), 'compare') };
    const id = await dispatch(submitJob(newJob(platform.newId(), request)));
    if (id === null) return null;
    dispatch(includeHiddenChanged({ tab: 'compare', value: null }));
    for (const side of SIDES) {
      if (!isLasting(getState().drafts.compare[side].folder))
        dispatch(sideChanged({ side, folder: null }));
    }
    return id;
  });

const compareAgain = (previous: CompareJob, afresh: boolean, changes: Partial<CompareJob>) =>
  userAction((dispatch, getState, { platform }) => {
    const { left, right, stripPrefix, writtenBy, keepsIgnoring, confirmedApart, label } = previous;
    const request: CompareRequest = {
      ...PLAIN_COMPARE,
      ...filtersOf(previous),
      left,
      right,
      stripPrefix,
      writtenBy,
      keepsIgnoring,
      confirmedApart
    };
    if (afresh) request.ignoreSystem = keepsIgnoring || getState().settings.ignoreSystem;
    return dispatch(followUp({ ...newJob(platform.newId(), request), label, ...changes }, afresh));
  });

/** Looks at a comparison another way, without reading again the files that it has just hashed. */
const refine = (previous: CompareJob, changes: Partial<CompareJob>) =>
  compareAgain(previous, false, { ...borrowingFrom(previous), ...changes });

export const runAgain = (job: CompareJob) =>
  compareAgain(job, true, { followUp: job.followUp === 'verify' ? 'verify' : 'runAgain' });

export const findMovedFiles = (job: CompareJob) =>
  refine(job, { findMoved: true, followUp: 'findMoved' });

export const ignoreSystemFiles = (job: CompareJob) =>
  refine(job, { ignoreSystem: true, keepsIgnoring: true, followUp: 'ignoreSystem' });

export const compareWithoutPrefix = (job: CompareJob, stripPrefix: Prefixes) =>
  refine(job, { stripPrefix, followUp: 'stripPrefix' });

/** The user's answer to the notice `maybeSameSource`. */
export const confirmDifferentPlaces = (job: CompareJob) =>
  refine(job, { followUp: 'runAgain', confirmedApart: true });

/** Whenever a file that differs could have its content at another path. */
export function canFindMoved({ state, findMoved, counts }: CompareJob): boolean {
  const shared = counts.match + counts.differ;
  const pairings = (shared + counts.leftOnly) * (shared + counts.rightOnly);
  return state === 'completed' && !findMoved && differencesIn(counts) > 0 && pairings > shared;
}

/** Compares the manifest that a job wrote with its folder. */
export const verify = (job: HashJob | UpdateJob) =>
  userAction(async (dispatch, getState, { platform }) => {
    const [folder] = picksOf(job);
    if (!job.output) return null;
    const request: CompareRequest = {
      ...PLAIN_COMPARE,
      includeHidden: job.includeHidden,
      ignoreSystem: job.ignoreSystem || getState().settings.ignoreSystem,
      keepsIgnoring: job.ignoreSystem,
      left: { kind: 'manifest', ref: job.output },
      right: { kind: 'folder', ref: folder.ref },
      writtenBy: { log: job.log, time: job.updatedAt }
    };
    const record = { followUp: 'verify', label: job.label } as const;
    return dispatch(followUp({ ...newJob(platform.newId(), request), ...record }, true));
  });

/** Hashes a file that its comparison did not need to read. Resolves with null if it could not. */
export const computeHashes =
  (
    job: CompareJob,
    result: Result,
    control: JobControl,
    advanced: (bytes: number) => void
  ): Step<Result> =>
  async (dispatch, _, { queue }) => {
    try {
      return await withMissingHashes(job, result, await queue.host(), control, advanced);
    } catch (error) {
      if (!control.request) dispatch(showProblem(error));
      control.cancel();
      return null;
    }
  };
