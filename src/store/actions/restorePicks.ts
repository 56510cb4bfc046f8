import {
  fromScratch,
  isReachable,
  isRecent,
  isResumable,
  picksOf,
  withHostNotices,
  withPicks,
  type JobPick
} from '@/engine';
import type { FileRef, Job } from '@/types';
import { pickOfKind } from './picks';
import { agrees, ask } from './prompts';
import type { Step } from './thunk';

/** Asks for a pick again, and resolves with what the user chose for it. */
const pickAgain =
  ({ ref, kind: what, side }: JobPick, stale: boolean, afresh: boolean): Step<FileRef> =>
  async (dispatch, _, { platform: { documents }, storage }) => {
    const name = ref.displayName;
    const why = stale ? 'stale' : ref.pickedAt === undefined ? 'outOfReach' : 'forgotten';
    if (!(await dispatch(agrees({ kind: 'pickAgain', name, what, why, side })))) return null;
    if (what === 'output') return documents.create(name, 'manifest');

    const picked = await pickOfKind(documents, what);
    if (!picked || picked.uri === ref.uri) return picked;
    const same = await storage.same(picked.uri, ref.uri).catch(() => false);
    if (same ?? picked.displayName === name) return picked;
    // A new job reads everything, so it can take a folder that was renamed or emptied.
    if (afresh)
      return (await dispatch(agrees({ kind: 'otherPick', name, picked: picked.displayName })))
        ? picked
        : null;
    await dispatch(ask({ kind: 'wrongPick', name }));
    return null;
  };

/** A snapshot of a folder shows no new file, so it serves for an hour from its pick or `lastUsed`. */
const isOld = ({ kind, ref: { pickedAt } }: JobPick, lastUsed?: number) =>
  kind === 'folder' && pickedAt !== undefined && !isRecent(lastUsed ?? pickedAt, Date.now());

/** Renews a draft's snapshot: an old one of a folder, or that of a file which was edited since. */
export const refreshPick =
  (pick: JobPick): Step<FileRef> =>
  async (dispatch, _, { storage }) => {
    const { kind, ref } = pick;
    const edited =
      kind !== 'folder' && ref.pickedAt !== undefined && !(await isReachable(storage, ref));
    return edited || isOld(pick) ? dispatch(pickAgain(pick, true, true)) : ref;
  };

function isStale(pick: JobPick, job: Job, afresh: boolean): boolean {
  const { kind, ref } = pick;
  if (kind !== 'folder' || ref.pickedAt === undefined) return false;
  const outdated = job.failure?.kind === 'pickOutdated' && job.failure.name === ref.displayName;
  return afresh || outdated || isOld(pick, isResumable(job) ? job.updatedAt : undefined);
}

/** Another copy has the same names, sizes and times, and would inherit the job's hashes unread. */
const confirmFolder =
  (job: Job, old: FileRef, picked: FileRef): Step<Job> =>
  async (dispatch, _, { storage }) => {
    const hasHashes = [job.log, ...job.earlierLogs].some(log => log.pages > 0);
    if (!hasHashes || (await storage.same(picked.uri, old.uri))) return job;
    if (picked.pickedAt === undefined) return fromScratch(job);
    const answer = await dispatch(ask({ kind: 'sameFolder', name: old.displayName }));
    if (answer === 'no') return null;
    return answer === 'yes' ? withHostNotices(job, [{ kind: 'saidSameFolder' }]) : fromScratch(job);
  };

/** What the user said of the two sides was about the old picks. */
const withPlacesUnknown = (job: Job): Job => ({
  ...job,
  ...(job.type === 'compare' && { confirmedApart: false }),
  hostNotices: job.hostNotices.filter(({ kind }) => kind !== 'saidDifferentPlaces')
});

/** Gets every pick of a job back in reach. `afresh` refuses a listing taken for an older job. */
export const restorePicks =
  <Kind extends Job>(job: Kind, afresh: boolean): Step<Kind> =>
  async (dispatch, _, { storage }) => {
    const refs = [];
    let restored: Job | null = job;
    for (const pick of picksOf(job)) {
      const { kind, ref: old } = pick;
      if (pick.optional) {
        refs.push(old);
        continue;
      }
      const reachable = await isReachable(storage, old);
      const stale = reachable && isStale(pick, job, afresh);
      const ref = reachable && !stale ? old : await dispatch(pickAgain(pick, stale, afresh));
      if (!ref) return null;
      refs.push(ref);
      if (ref.uri === old.uri || kind === 'output') continue;
      restored = withPlacesUnknown(restored);
      if (kind === 'folder') restored = await dispatch(confirmFolder(restored, old, ref));
      if (!restored) return null;
    }
    return withPicks(restored, refs) as Kind;
  };
