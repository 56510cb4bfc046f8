import { borrowingFrom, DEFAULT_ACCEPTANCE, differencesIn, newJob, SIDES } from '@/engine';
import type { Acceptance, CompareJob, UpdateJob, UpdateRequest } from '@/types';
import { createManifestFor } from '../actions/picks';
import { userAction } from '../actions/prompts';
import { filtersOf, followUp } from '../actions/start';

const sidesByKind = (job: CompareJob) => {
  const [folder, manifest] = (['folder', 'manifest'] as const).map(kind =>
    SIDES.find(side => job[side].kind === kind)
  );
  return folder && manifest ? { folder, manifest } : null;
};

export const canUpdateManifest = (job: CompareJob) =>
  job.state === 'completed' && differencesIn(job.counts) > 0 && sidesByKind(job) !== null;

/** Sorts a comparison's differences, reading only the new files. Resolves with the new job's id. */
export const updateManifest = (job: CompareJob) =>
  userAction(async (dispatch, getState, { platform }) => {
    const sides = sidesByKind(job);
    if (!sides) return null;
    const request: UpdateRequest = {
      type: 'update',
      ...filtersOf(job),
      folder: job[sides.folder].ref,
      manifest: job[sides.manifest].ref,
      prefix: job.stripPrefix[sides.manifest],
      output: null,
      accept: DEFAULT_ACCEPTANCE,
      lineEnding: getState().settings.lineEnding,
      writtenBy: job.writtenBy,
      borrowsRight: sides.folder === 'right'
    };
    const reading = job.readings[sides.folder];
    const record = {
      ...borrowingFrom(job),
      readings: reading ? { left: reading } : {},
      label: job.label
    };
    return dispatch(followUp({ ...newJob(platform.newId(), request), ...record }, false));
  });

/** Writes the new manifest of a job that has sorted its changes, as a job that replaces that one. */
export const writeUpdate = (job: UpdateJob, accept: Acceptance) =>
  userAction(async (dispatch, _, { platform }) => {
    const {
      id,
      log,
      folder,
      manifest,
      lineEnding,
      label,
      notices,
      hostNotices,
      readings,
      manifests,
      skipped
    } = job;
    const output = await createManifestFor(platform.documents, folder, manifest);
    if (!output) return null;
    const request: UpdateRequest = {
      type: 'update',
      ...filtersOf(job),
      folder,
      manifest,
      output,
      accept,
      lineEnding,
      sortedBy: { id, log }
    };
    const record = { label, notices, hostNotices, readings, manifests, skipped };
    return dispatch(followUp({ ...newJob(platform.newId(), request), ...record }, false));
  });
