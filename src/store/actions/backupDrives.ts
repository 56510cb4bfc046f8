import { describePick, picksOf, type Storage } from '@/engine';
import type { BackupJob, HostNotice } from '@/types';
import { ask } from './prompts';
import type { Step } from './thunk';

// Each of these resolves with null if the user cancels.

type Answers = HostNotice['kind'][];

const DRIVE_ANSWERS: Answers = [
  'saidSeparateDrives',
  'saidOffOriginalDrive',
  'saidListedDrive',
  'saidSameDrive'
];

/** A manifest that was written anew since the user answered may describe another drive. */
async function lookAtManifest({ original, manifestModified }: BackupJob, storage: Storage) {
  const now =
    original.kind === 'manifest' && (await storage.describe(original.ref.uri).catch(() => null));
  if (!now) return { isNew: false, modified: manifestModified };
  return {
    isNew: now.modified === null || now.modified !== manifestModified,
    modified: now.modified
  };
}

/** The card itself would pass for a backup of its own manifest. Earlier answers hold for kept backups. */
const askAboutManifest =
  (job: BackupJob): Step<BackupJob> =>
  async (dispatch, _, { storage }) => {
    const { original, backups, basis } = job;
    if (original.kind !== 'manifest' || backups.length === 0) return job;
    const name = original.ref.displayName;
    const { isNew, modified } = await lookAtManifest(job, storage);
    const onListedDrive = [];
    for (const [at, { displayName: backup }] of backups.entries()) {
      const earlier = !isNew && basis?.kept[at] ? job.onListedDrive?.[at] : undefined;
      const off =
        earlier === undefined && (await dispatch(ask({ kind: 'offListedDrive', name, backup })));
      if (off === 'no') return null;
      onListedDrive.push(earlier ?? off === 'anyway');
    }
    return {
      ...job,
      onListedDrive,
      manifestModified: modified,
      hostNotices: [...job.hostNotices, { kind: 'saidListedDrive' }]
    };
  };

const askAboutFolders =
  ({ original, backups, basis, onListedDrive }: BackupJob): Step<Answers> =>
  async (dispatch, _, { storage }) => {
    const folders = [
      ...(original.kind === 'folder' ? [{ ref: original.ref, known: basis?.readings.left }] : []),
      ...backups.map((ref, at) => ({ ref, known: basis?.kept[at] }))
    ];
    const places = await Promise.all(
      folders.map(({ ref, known }) => known ?? describePick(storage, ref))
    );
    if (folders.length < 2 || places.every(({ device }) => device !== undefined)) return [];

    const names = folders.map(({ ref }) => ref.displayName);
    const separate = await dispatch(ask({ kind: 'separateDrives', names }));
    if (separate !== 'anyway') return separate === 'yes' ? ['saidSeparateDrives'] : null;
    if (backups.length === 1) return ['saidSameDrive'];
    if (original.kind === 'manifest')
      return [onListedDrive?.includes(true) ? 'saidSameDrive' : 'saidOffOriginalDrive'];
    const off = await dispatch(ask({ kind: 'offOriginalDrive', name: original.ref.displayName }));
    return off === 'no' ? null : [off === 'yes' ? 'saidOffOriginalDrive' : 'saidSameDrive'];
  };

/** Asks which picks share a drive, unless the host knows, and records the answers in the job. */
export const askAboutDrives =
  (job: BackupJob): Step<BackupJob> =>
  async dispatch => {
    const hostNotices = job.hostNotices.filter(({ kind }) => !DRIVE_ANSWERS.includes(kind));
    const asked = await dispatch(askAboutManifest({ ...job, hostNotices }));
    const answers = asked && (await dispatch(askAboutFolders(asked)));
    if (!asked || !answers) return null;
    return { ...asked, hostNotices: [...asked.hostNotices, ...answers.map(kind => ({ kind }))] };
  };

/** What the user said of the drives was about the old picks. A new one of the same name may be anywhere. */
export const askAboutNewPicks =
  (old: BackupJob, job: BackupJob): Step<BackupJob> =>
  async (dispatch, _, { storage }) => {
    const oldPicks = picksOf(old);
    const hasNewPick = picksOf(job).some(
      ({ kind, ref }, at) => kind !== 'output' && ref.uri !== oldPicks[at].ref.uri
    );
    const mustAsk = hasNewPick || (await lookAtManifest(job, storage)).isNew;
    return mustAsk ? dispatch(askAboutDrives(job)) : job;
  };
