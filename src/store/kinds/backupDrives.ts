import { describePick } from '@/engine';
import type { BackupJob, HostNotice } from '@/types';
import { ask } from '../actions/prompts';
import type { Step } from '../actions/thunk';

// Each of these resolves with null if the user cancels.

type Answers = HostNotice['kind'][];

const DRIVE_ANSWERS: Answers = [
  'saidSeparateDrives',
  'saidOffOriginalDrive',
  'saidOffListedDrive',
  'saidSameDrive'
];

/** The card itself would pass for a backup of its own manifest. */
const askAboutManifest =
  ({ original, backups }: BackupJob): Step<Answers> =>
  async dispatch => {
    if (original.kind !== 'manifest' || backups.length === 0) return [];
    const names = { name: original.ref.displayName, backups: backups.map(ref => ref.displayName) };
    const off = await dispatch(ask({ kind: 'offListedDrive', ...names }));
    return off === 'no' ? null : [off === 'yes' ? 'saidOffListedDrive' : 'saidSameDrive'];
  };

const askAboutFolders =
  ({ original, backups, basis }: BackupJob): Step<Answers> =>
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
    if (original.kind === 'manifest') return ['saidOffOriginalDrive'];
    const off = await dispatch(ask({ kind: 'offOriginalDrive', name: original.ref.displayName }));
    return off === 'no' ? null : [off === 'yes' ? 'saidOffOriginalDrive' : 'saidSameDrive'];
  };

/** Asks which picks share a drive, unless the host knows, and records the answers in the job. */
export const askAboutDrives =
  (job: BackupJob): Step<BackupJob> =>
  async dispatch => {
    const first = await dispatch(askAboutManifest(job));
    if (!first) return null;
    const second = first.includes('saidSameDrive') ? [] : await dispatch(askAboutFolders(job));
    if (!second) return null;
    const others = job.hostNotices.filter(({ kind }) => !DRIVE_ANSWERS.includes(kind));
    return { ...job, hostNotices: [...others, ...[...first, ...second].map(kind => ({ kind }))] };
  };
