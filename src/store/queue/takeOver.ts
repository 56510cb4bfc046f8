import { outputOf, picksOf, supersededBy } from '@/engine';
import type { Job } from '@/types';
import { jobChanged, jobsRemoved } from '../state/jobs';
import type { StoreAccess } from '../state/root';
import { selectJob, selectJobs } from '../state/selectors';

/** A completed job takes the place of the one that it supersedes, and the pin of any manifest that it replaces. */
export async function takeOver(
  job: Job,
  { dispatch, getState }: StoreAccess,
  flush: () => Promise<void>
): Promise<void> {
  const superseded = selectJob(getState(), supersededBy(job));
  const base = outputOf(job)?.base;
  const isReplaced = (other: Job) =>
    other === superseded || picksOf(other).some(({ ref }) => ref.uri === base?.uri);
  for (const other of selectJobs(getState())) {
    if (!other.pinned || other.id === job.id || !isReplaced(other)) continue;
    dispatch(jobChanged({ id: job.id, pinned: true }));
    dispatch(jobChanged({ id: other.id, pinned: false }));
  }
  if (!superseded) return;
  // The old record goes only once the new one is stored.
  await flush();
  if (!getState().session.historyTrouble) dispatch(jobsRemoved([superseded.id]));
}
