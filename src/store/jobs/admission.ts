import { isReachable } from '@/engine/content';
import { fromScratch, SIDES } from '@/engine/job';
import { ownsOutput, protectBase } from '@/engine/manifest/output';
import type { FileRef, Job, Side, SideName } from '@/types';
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
  (ref: FileRef, what: Side['kind'] | 'output', afresh: boolean, side?: SideName): Step<FileRef> =>
  async (dispatch, _, { platform: { documents, storage } }) => {
    const name = ref.displayName;
    const reachable = await isReachable(storage, ref);
    const stale =
      reachable && afresh && what === 'folder' && documents.foldersAreSnapshots === true;
    if (reachable && !stale) return ref;
    if (!(await dispatch(agrees({ kind: 'pickAgain', name, what, stale, side })))) return null;
    if (what === 'output') return documents.create(name, 'manifest');

    const picked = await pickOfKind(documents, what);
    if (!picked || picked.uri === ref.uri) return picked;
    const same = await storage.same(picked.uri, ref.uri).catch(() => false);
    if (same ?? picked.displayName === name) return picked;
    await dispatch(ask({ kind: 'wrongPick', name }));
    return null;
  };

/** Gets every pick of a job back in reach. `afresh` refuses a listing taken for an older job. */
export const regainPicks =
  (job: Job, afresh: boolean): Step<Job> =>
  async (dispatch, _, { platform: { storage } }) => {
    if (job.type === 'compare') {
      let regained = job;
      for (const side of SIDES) {
        const { kind, ref: old } = job[side];
        const ref = await dispatch(regain(old, kind, afresh, side));
        if (!ref) return null;
        regained = { ...regained, [side]: { kind, ref } };
        // Another copy has the same name, sizes and times, and would inherit a verdict unread.
        const certain =
          kind === 'manifest' || ref.uri === old.uri || (await storage.same(ref.uri, old.uri));
        if (!certain) regained = fromScratch(regained);
      }
      return regained;
    }
    const source = await dispatch(regain(job.source, 'folder', afresh));
    const output = source && (await dispatch(regain(job.output, 'output', afresh)));
    if (!source || !output) return null;
    const base = job.base && (await dispatch(regain(job.base, 'manifest', afresh)));
    return job.base && !base ? null : { ...job, source, output, base };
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
  async (dispatch, getState, { platform, pages, queue }) => {
    const { storage } = platform;
    if (job.type === 'hash') await protectBase(job, storage);
    const overwrites = job.type === 'hash' && !(await ownsOutput(job, { storage, pages }));
    if (
      overwrites &&
      !(await dispatch(agrees({ kind: 'overwrite', name: job.output.displayName })))
    )
      return null;
    if (selectRunningJob(getState()) && !(await dispatch(agrees({ kind: 'queue' })))) return null;
    const consent = needsMediaLocation(job) ? await dispatch(settleMediaLocation()) : {};
    if (!consent) return null;
    const notifies = await platform.permissions.requestNotifications().catch(() => false);
    dispatch(sessionChanged({ notificationsDenied: !notifies }));
    queue.submit({ ...job, ...consent }, overwrites);
    return job.id;
  };
