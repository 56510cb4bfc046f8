import { newJob } from '@/engine';
import type { HashJob } from '@/types';
import { createManifestFor } from '../actions/picks';
import { userAction } from '../actions/prompts';
import { refreshPick } from '../actions/restorePicks';
import { filtersFor, followUp } from '../actions/start';
import { submitJob } from '../actions/submit';
import { hashDraftChanged, isLasting } from '../state/drafts';

export const startHash = () =>
  userAction(async (dispatch, getState, { platform }) => {
    const state = getState();
    const { source: folder, output, base: picked } = state.drafts.hash;
    const source = folder && (await dispatch(refreshPick({ kind: 'folder', ref: folder })));
    if (!source || !output) return null;
    const base = picked && (await dispatch(refreshPick({ kind: 'manifest', ref: picked })));
    if (picked && !base) return null;
    const { lineEnding } = state.settings;
    const request = {
      type: 'hash',
      source,
      output,
      base,
      lineEnding,
      ...filtersFor(state, 'hash')
    } as const;
    const id = await dispatch(
      submitJob({ ...newJob(platform.newId(), request), followUp: base && 'addNewFiles' })
    );
    if (id === null) return null;
    // Forgetting the output means that a second tap cannot overwrite this manifest.
    const kept = isLasting(source) ? source : null;
    dispatch(hashDraftChanged({ source: kept, output: null, base: null, includeHidden: null }));
    return id;
  });

/** Writes a new manifest: a hash job's lines, and the files that its folder has gained since. */
export const addNewFiles = (job: HashJob) =>
  userAction(async (dispatch, getState, { platform }) => {
    const { source, lineEnding } = job;
    const output = await createManifestFor(platform.documents, source, job.output);
    if (!output) return null;
    const request = {
      type: 'hash',
      includeHidden: job.includeHidden,
      ignoreSystem: job.ignoreSystem || getState().settings.ignoreSystem,
      source,
      output,
      base: job.output,
      lineEnding
    } as const;
    const record = { followUp: 'addNewFiles', label: job.label } as const;
    return dispatch(followUp({ ...newJob(platform.newId(), request), ...record }, true));
  });

/** Puts a job's picks back in the draft, so that starting again keeps the manifest that it extended. */
export const redraftHash = ({ source, base }: HashJob) =>
  hashDraftChanged({ source: isLasting(source) ? source : null, base });
