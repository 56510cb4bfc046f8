import { fromScratch, isReachable, picksOf, withPicks, type JobPick } from '@/engine';
import type { FileRef, Job } from '@/types';
import { pickOfKind } from './picks';
import { agrees, ask } from './prompts';
import type { Step } from './thunk';

/** The pick itself while it is in reach, and otherwise the same one picked again. */
const restorePick =
  ({ ref, kind: what, side }: JobPick, afresh: boolean): Step<FileRef> =>
  async (dispatch, _, { platform: { documents, storage } }) => {
    const name = ref.displayName;
    const reachable = await isReachable(storage, ref);
    const stale = reachable && afresh && ref.pickedAt !== undefined;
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
export const restorePicks =
  (job: Job, afresh: boolean): Step<Job> =>
  async (dispatch, _, { platform: { storage } }) => {
    const refs = [];
    let certain = true;
    for (const pick of picksOf(job)) {
      const ref = await dispatch(restorePick(pick, afresh));
      if (!ref) return null;
      refs.push(ref);
      // Another copy has the same name, sizes and times, and would inherit a verdict unread.
      if (pick.side && pick.kind === 'folder' && ref.uri !== pick.ref.uri)
        certain &&= (await storage.same(ref.uri, pick.ref.uri)) === true;
    }
    return withPicks(certain ? job : fromScratch(job), refs);
  };
