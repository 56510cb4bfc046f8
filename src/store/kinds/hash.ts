import { newJob } from '@/engine';
import type { HashJob } from '@/types';
import { createManifestFor } from '../actions/picks';
import { userAction } from '../actions/prompts';
import { filtersFor, filtersOf, followUp } from '../actions/start';
import { submitJob } from '../actions/submit';
import { hashDraftChanged } from '../state/drafts';

export const startHash = () =>
  userAction(async (dispatch, getState, { platform }) => {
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
    const id = await dispatch(submitJob(newJob(platform.newId(), request)));
    if (id === null) return null;
    // Forgetting the output means that a second tap cannot overwrite this manifest.
    const kept = source.pickedAt === undefined ? source : null;
    dispatch(hashDraftChanged({ source: kept, output: null, base: null }));
    return id;
  });

/** Writes a new manifest: a hash job's lines, and the files that its folder has gained since. */
export const addNewFiles = (job: HashJob) =>
  userAction(async (dispatch, _, { platform }) => {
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
