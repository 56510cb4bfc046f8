import { basisFrom, borrowingFrom, MAX_BACKUPS, newJob } from '@/engine';
import type { BackupJob, BackupRequest, Filters, HashJob } from '@/types';
import { askAboutDrives, askAboutNewPicks } from '../actions/backupDrives';
import { fileNameFor } from '../actions/fileNames';
import { pickOfKind } from '../actions/picks';
import { userAction } from '../actions/prompts';
import { refreshPick, restorePicks } from '../actions/restorePicks';
import { filtersFor, filtersOf } from '../actions/start';
import { submitJob } from '../actions/submit';
import type { AppThunk, Step } from '../actions/thunk';
import { backupDraftChanged, isLasting } from '../state/drafts';

// Each action that starts a check resolves with the new job's id, or with null if none was started.

export const pickOriginal = () =>
  userAction(async (dispatch, getState, { platform }) => {
    const { original } = getState().drafts.backup;
    const ref = await pickOfKind(platform.documents, original.kind);
    if (ref) dispatch(backupDraftChanged({ original: { ...original, [original.kind]: ref } }));
  });

export const pickBackup = () =>
  userAction(async (dispatch, getState, { platform }) => {
    const ref = await platform.documents.pickFolder();
    const others = getState().drafts.backup.backups.filter(({ uri }) => uri !== ref?.uri);
    if (ref) dispatch(backupDraftChanged({ backups: [...others, ref].slice(0, MAX_BACKUPS) }));
  });

type Picks = Pick<BackupRequest, 'original' | 'backups'> & Filters;

const newCheck =
  (
    { original, backups, ...filters }: Picks,
    record: Partial<BackupJob> = {}
  ): AppThunk<BackupJob> =>
  (_, getState, { platform }) => ({
    ...newJob(platform.newId(), {
      type: 'backup',
      original,
      backups,
      ...filtersOf(filters),
      acceptSameDrive: false,
      output: null,
      lineEnding: getState().settings.lineEnding
    }),
    hashesFrom: record.basis?.readings.left?.first ?? null,
    ...record
  });

const submitCheck =
  (job: BackupJob): Step<string> =>
  async dispatch => {
    const answered = await dispatch(askAboutDrives(job));
    return answered && dispatch(submitJob(answered));
  };

export const startBackupCheck = () =>
  userAction(async (dispatch, getState) => {
    const { original: draft, backups } = getState().drafts.backup;
    const { kind, [kind]: picked } = draft;
    const ref = picked && (await dispatch(refreshPick({ kind, ref: picked })));
    if (!ref) return null;
    const picks = { original: { kind, ref }, backups, ...filtersFor(getState(), 'backup') };
    const id = await dispatch(submitCheck(dispatch(newCheck(picks))));
    if (id === null) return null;
    const original = {
      ...draft,
      [kind]: ref,
      folder: isLasting(draft.folder) ? draft.folder : null
    };
    dispatch(
      backupDraftChanged({ original, backups: backups.filter(isLasting), includeHidden: null })
    );
    return id;
  });

/** Reads the original and every backup again. */
export const checkAgain = (job: BackupJob, withoutSystemFiles = false) =>
  userAction(async (dispatch, getState) => {
    const ignoreSystem = withoutSystemFiles || getState().settings.ignoreSystem;
    const again = dispatch(newCheck({ ...job, ignoreSystem }, { label: job.label }));
    const restored = await dispatch(restorePicks(again, true));
    return restored && dispatch(submitCheck(restored));
  });

/** A job that goes on from a completed check, and reads only the backup at `reread` and any new one. */
const continuing =
  (job: BackupJob, changes: Partial<BackupJob>, reread?: number): AppThunk<BackupJob> =>
  dispatch => {
    const { id, label, hostNotices, onListedDrive, manifestModified, summary, output } = job;
    const basis = basisFrom(job, {
      supersedes: id,
      outputs: (job.basis?.outputs ?? []).concat(output ?? []),
      kept: summary?.backups.map((findings, at) => (at === reread ? null : findings)) ?? []
    });
    const answers = { hostNotices, onListedDrive, manifestModified };
    return dispatch(newCheck(job, { label, ...answers, basis, ...changes }));
  };

export const canAddBackup = ({ state, backups }: BackupJob) =>
  state === 'completed' && backups.length < MAX_BACKUPS;

export const addBackup = (job: BackupJob) =>
  userAction(async (dispatch, _, { platform }) => {
    const ref = await platform.documents.pickFolder();
    return (
      ref && dispatch(submitCheck(dispatch(continuing(job, { backups: [...job.backups, ref] }))))
    );
  });

export const recheckBackup = (job: BackupJob, position: number) =>
  userAction(async dispatch => {
    const restored = await dispatch(restorePicks(dispatch(continuing(job, {}, position)), true));
    const answered = restored && (await dispatch(askAboutNewPicks(job, restored)));
    return answered && dispatch(submitJob(answered));
  });

export const canSaveManifest = ({ state, original, summary }: BackupJob) =>
  state === 'completed' && original.kind === 'folder' && !!summary?.original.files;

/** As a job, so that the write has the guards of every manifest. */
export const saveCheckManifest = (job: BackupJob) =>
  userAction(async (dispatch, _, { platform }) => {
    const output = await platform.documents.create(
      fileNameFor(job.label ?? job.original.ref.displayName, 'sha256'),
      'manifest'
    );
    return output && dispatch(submitJob(dispatch(continuing(job, { output }))));
  });

/** Looks for a completed hash job's files in a backup that the user picks. */
export const checkBackupOf = (job: HashJob) =>
  userAction(async (dispatch, _, { platform }) => {
    const ref = await platform.documents.pickFolder();
    if (!ref) return null;
    const { label, hostNotices, output } = job;
    // Lines that were carried over from an older manifest were not read, and may be out of date.
    const reading = job.base
      ? borrowingFrom(job)
      : { basis: basisFrom(job, { supersedes: null, outputs: [output], kept: [] }) };
    const picks = {
      ...job,
      original: { kind: 'folder', ref: job.source } as const,
      backups: [ref]
    };
    return dispatch(submitCheck(dispatch(newCheck(picks, { label, hostNotices, ...reading }))));
  });
