import type { HashJob, Notice } from '@/types';
import { DEFAULT_ACCEPTANCE } from '../../changes/accept';
import { sortChanges } from '../../changes/sortChanges';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Host } from '../../core/ports';
import type { JobKind } from '../../job/kind';
import { hasProblems } from '../../job/notices';
import { PAGE_SIZE, PAIRED_PAGE_SIZE } from '../../log/ref';
import { manifestOutput } from '../../output/manifestText';
import type { Pass } from '../../pipeline/pass';
import { Pipeline, type Findings, type Setup } from '../../pipeline/pipeline';
import type { Plan } from '../../pipeline/plan';
import type { FinishedLog } from '../../review/finishedLog';
import { reviewOneSided } from '../../review/oneSided';
import { NO_FILTERS } from '../../sides/filters';
import { NO_SIDE, openBase, openFolder } from '../../sides/open';
import { hashCounts } from './outcome';
import { proveAlgorithm } from './proveAlgorithm';

/** Hashes what the extended manifest, on the right, lacks. Its lines are never recomputed. */
const hashPlan: Plan = {
  needs: (_, { right }) => right === null,
  judge: () => 'match',
  keepsHeads: true,
  listsSkips: true
};

async function review(
  { source, base }: HashJob,
  log: FinishedLog,
  { tally }: Pass
): Promise<Findings<HashJob>> {
  const { hashed, kept } = hashCounts(tally);
  // The mount point of a drive that is not there is an empty folder.
  if (hashed + kept === 0) throw new JobError({ kind: 'nothingToHash', name: source.displayName });
  if (!base) return { notices: [] };
  const prefixes = await reviewOneSided(tally, log);
  // The wrong folder was picked. With a prefix on both sides, the top folder was renamed.
  if (prefixes && !(prefixes.left && prefixes.right)) {
    const prefix = prefixes.right || prefixes.left;
    throw new JobError({ kind: 'baseMisaligned', name: base.displayName, prefix });
  }
  const { changes, suspects, namesakes } = await sortChanges(
    log,
    new Set(),
    DEFAULT_ACCEPTANCE,
    NO_FILTERS
  );
  const { added, renamed, deleted: gone } = changes.counts;
  if (namesakes > 0 && kept + renamed === 0)
    throw new JobError({ kind: 'algorithmUnproven', name: base.displayName });
  const notices: Notice[] = [{ kind: 'extended', added, carried: kept, gone, renamed }];
  if (suspects.count > 0) notices.unshift({ kind: 'movedSuspects', ...suspects });
  return { notices };
}

async function prepare(job: HashJob, host: Host, control: JobControl): Promise<Setup<HashJob>> {
  const { source, output, base } = job;
  const right = base ? await openBase(base, '', host.storage, control) : NO_SIDE;
  const open = () =>
    openFolder(
      source,
      { side: 'left', onlySide: true, filters: job, outputs: [output], against: right },
      host.storage,
      control
    );
  // On a side of its own, since a side's first walk must be a whole one.
  if (base) await proveAlgorithm({ left: await open(), right }, job, host, control);
  return {
    sides: { left: await open(), right },
    plan: { ...hashPlan, pageSize: base ? PAIRED_PAGE_SIZE : PAGE_SIZE },
    review: (log, pass) => review(job, log, pass)
  };
}

const grade: JobKind<HashJob>['grade'] = job => {
  const { gone, suspect } = hashCounts(job);
  return suspect > 0 ? 'different' : gone > 0 || hasProblems(job) ? 'inconclusive' : 'clean';
};

export const hashKind: JobKind<HashJob> = {
  picks: ({ source, output, base, readings }) => [
    { kind: 'folder', ref: source, reading: readings.left },
    { kind: 'output', ref: output },
    ...(base ? [{ kind: 'manifest', ref: base } as const] : [])
  ],
  withPicks: (job, [source, output, base]) => ({ ...job, source, output, base: base ?? null }),
  work: (job, host, control) => new Pipeline(job, { prepare, grade }, host, control),
  output(job) {
    const { hashed, kept } = hashCounts(job);
    return manifestOutput(job, { file: job.output, base: job.base, hasFiles: hashed + kept > 0 });
  },
  grade
};
