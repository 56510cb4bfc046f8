import type { Filters, HashJob, Notice, Side, SideName } from '@/types';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Host } from '../../core/ports';
import type { JobKind, ManifestOutput } from '../../job/kind';
import { hasProblems } from '../../job/notices';
import type { Pass } from '../../pipeline/pass';
import { Pipeline, type Setup } from '../../pipeline/pipeline';
import type { Plan } from '../../pipeline/plan';
import type { FinishedLog } from '../../review/finishedLog';
import { reviewOneSided } from '../../review/oneSided';
import { NO_SIDE, openSide } from '../../sides/open';
import { manifestText } from './manifestText';
import { hashCounts } from './outcome';

const NO_FILTERS: Filters = { includeHidden: true, ignoreSystem: false };

/** Hashes what the extended manifest, on the right, lacks. Its lines are never recomputed. */
const hashPlan: Plan = {
  needs: (_, { right }) => right === null,
  judge: () => 'match',
  listsSkips: true
};

async function review({ base }: HashJob, log: FinishedLog, { tally }: Pass): Promise<Notice[]> {
  if (!base) return [];
  const prefixes = await reviewOneSided(tally.counts, log);
  // Every old file would be listed a second time with a new hash, damaged or not.
  if (prefixes) {
    const prefix = prefixes.right || prefixes.left;
    throw new JobError({ kind: 'baseMisaligned', name: base.displayName, prefix });
  }
  const { hashed, kept, gone } = hashCounts(tally);
  return [{ kind: 'extended', added: hashed, carried: kept, gone }];
}

async function prepare(job: HashJob, { storage }: Host, control: JobControl): Promise<Setup> {
  const rules = { prefix: '', own: job.output, isBase: true };
  const open = (pick: Side, side: SideName, filters: Filters) =>
    openSide(pick, { ...rules, side, filters }, storage, control);
  const left = await open({ kind: 'folder', ref: job.source }, 'left', job);
  // A line that cannot be carried over would have its file hashed anew, and its damage blessed.
  const right = job.base
    ? await open({ kind: 'manifest', ref: job.base }, 'right', NO_FILTERS)
    : NO_SIDE;
  return { sides: { left, right }, plan: hashPlan, review: (log, pass) => review(job, log, pass) };
}

export const hashOutput = (job: HashJob): ManifestOutput => ({
  jobId: job.id,
  file: job.output,
  base: job.base,
  lineEnding: job.lineEnding,
  text: (ending, pages) => manifestText(job, ending, pages)
});

export const hashKind: JobKind<HashJob> = {
  picks: ({ source, output, base }) => [
    { kind: 'folder', ref: source },
    { kind: 'output', ref: output },
    ...(base ? [{ kind: 'manifest', ref: base } as const] : [])
  ],
  withPicks: (job, [source, output, base]) => ({ ...job, source, output, base: base ?? null }),
  work: (job, host, control) => new Pipeline(job, () => prepare(job, host, control), host, control),
  output: hashOutput,
  grade: job => (hashCounts(job).gone > 0 || hasProblems(job) ? 'inconclusive' : 'clean')
};
