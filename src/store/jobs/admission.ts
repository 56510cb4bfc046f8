import { holdsText, isReachable } from '@/engine/content';
import { JobError } from '@/engine/failure';
import { isOutputClaimed } from '@/engine/manifest/write';
import { protectBase } from '@/engine/run';
import type { FileRef, HashJob, Job, Side } from '@/types';
import { agrees, ask } from '../dialogue';
import { pickOfKind } from '../picks';
import { selectRunningJob } from '../selectors';
import { sessionChanged } from '../session';
import type { AppThunk } from '../types';
import { needsMediaLocation } from './queue';

/** Resolves with null when the user backs out. */
type Step<Value> = AppThunk<Promise<Value | null>>;

/** The pick itself while it is in reach, and otherwise the same one picked again. */
const regain =
  (ref: FileRef, what: Side['kind'] | 'output', afresh: boolean): Step<FileRef> =>
  async (dispatch, _, { platform: { documents, storage } }) => {
    const name = ref.displayName;
    const reachable = await isReachable(storage, ref);
    const stale =
      reachable && afresh && what === 'folder' && documents.foldersAreSnapshots === true;
    if (reachable && !stale) return ref;
    if (!(await dispatch(agrees({ kind: 'pickAgain', name, what, stale })))) return null;
    if (what === 'output') return documents.create(name, 'manifest');

    const picked = await pickOfKind(documents, what);
    if (!picked || picked.uri === ref.uri) return picked;
    // A copy has the same sizes and times, so it would inherit the original's hashes unread.
    const same = await storage.same(picked.uri, ref.uri).catch(() => false);
    if (same ?? picked.displayName === name) return picked;
    await dispatch(ask({ kind: 'wrongPick', name }));
    return null;
  };

/** Gets every pick of a job back in reach. `afresh` refuses a listing taken for an older job. */
export const regainPicks =
  (job: Job, afresh: boolean): Step<Job> =>
  async dispatch => {
    if (job.type === 'compare') {
      const left = await dispatch(regain(job.left.ref, job.left.kind, afresh));
      const right = left && (await dispatch(regain(job.right.ref, job.right.kind, afresh)));
      return (
        left &&
        right && { ...job, left: { ...job.left, ref: left }, right: { ...job.right, ref: right } }
      );
    }
    const source = await dispatch(regain(job.source, 'folder', afresh));
    const output = source && (await dispatch(regain(job.output, 'output', afresh)));
    if (!source || !output) return null;
    const base = job.base && (await dispatch(regain(job.base, 'manifest', afresh)));
    return job.base && !base ? null : { ...job, source, output, base };
  };

const mayWriteOutput =
  (job: HashJob): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { platform }) => {
    const { storage } = platform;
    const name = job.output.displayName;
    if (!(await isReachable(storage, job.output)))
      throw new JobError({ kind: 'storageGone', name });
    await protectBase(job, storage);
    const empty = await holdsText(storage, job.output.uri, []).catch(() => false);
    return (
      empty ||
      (await isOutputClaimed(job, storage)) ||
      dispatch(agrees({ kind: 'overwrite', name }))
    );
  };

const settleMediaLocation =
  (): Step<{ mediaLocationDenied: boolean }> =>
  async (dispatch, _, { platform: { permissions } }) => {
    if (await permissions.hasMediaLocation()) return { mediaLocationDenied: false };
    let answer = await dispatch(ask({ kind: 'mediaLocation' }));
    while (answer === 'yes') {
      if (await permissions.requestMediaLocation()) return { mediaLocationDenied: false };
      answer = await dispatch(ask({ kind: 'mediaLocationRefused' }));
    }
    return answer === 'anyway' ? { mediaLocationDenied: true } : null;
  };

/** Asks what must be asked before a job starts or resumes, queues it, and resolves with its id. */
export const admit =
  (job: Job): Step<string> =>
  async (dispatch, getState, { platform, queue }) => {
    if (job.type === 'hash' && !(await dispatch(mayWriteOutput(job)))) return null;
    if (selectRunningJob(getState()) && !(await dispatch(agrees({ kind: 'queue' })))) return null;
    const consent = needsMediaLocation(job) ? await dispatch(settleMediaLocation()) : {};
    if (!consent) return null;
    const notifies = await platform.permissions.requestNotifications().catch(() => false);
    dispatch(sessionChanged({ notificationsDenied: !notifies }));
    queue.submit({ ...job, ...consent });
    return job.id;
  };
