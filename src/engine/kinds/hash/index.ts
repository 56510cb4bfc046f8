import type { HashJob } from '@/types';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Host } from '../../core/ports';
import type { JobKind } from '../../job/kind';
import { hasProblems } from '../../job/notices';
import { manifestOutput } from '../../output/manifestText';
import type { Pass } from '../../pipeline/pass';
import { Pipeline, type Findings, type Setup } from '../../pipeline/pipeline';
import type { Plan } from '../../pipeline/plan';
import type { FinishedLog } from '../../review/finishedLog';
import { reviewOneSided } from '../../review/oneSided';
import { NO_FILTERS } from '../../sides/filters';
import { NO_SIDE, openFolder, openManifest } from '../../sides/open';
import { hashCounts } from './outcome';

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
  const { hashed, kept, gone } = hashCounts(tally);
  // The mount point of a drive that is not there is an empty folder.
  if (hashed + kept === 0) throw new JobError({ kind: 'nothingToHash', name: source.displayName });
  if (!base) return { notices: [] };
  const prefixes = await reviewOneSided(tally.counts, log);
  // Every old file would be listed a second time with a new hash, damaged or not.
  if (prefixes) {
    const prefix = prefixes.right || prefixes.left;
    throw new JobError({ kind: 'baseMisaligned', name: base.displayName, prefix });
  }
  return { notices: [{ kind: 'extended', added: hashed, carried: kept, gone }] };
}

async function prepare(
  job: HashJob,
  { storage }: Host,
  control: JobControl
): Promise<Setup<HashJob>> {
  const { source, output, base } = job;
  // A line that cannot be carried over would have its file hashed anew, and its damage blessed.
  const rules = { side: 'right', prefix: '', filters: NO_FILTERS, isBase: true } as const;
  const right = base ? await openManifest({ ...rules, ref: base }, storage, control) : NO_SIDE;
  const left = await openFolder(
    source,
    { side: 'left', onlySide: true, filters: job, outputs: [output], against: right },
    storage,
    control
  );
  return { sides: { left, right }, plan: hashPlan, review: (log, pass) => review(job, log, pass) };
}

const grade: JobKind<HashJob>['grade'] = job =>
  hashCounts(job).gone > 0 || hasProblems(job) ? 'inconclusive' : 'clean';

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
