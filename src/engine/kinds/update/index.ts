import type { Result, UpdateJob } from '@/types';
import { changeCount } from '../../changes/accept';
import { editedPaths } from '../../changes/edits';
import { sortChanges } from '../../changes/sortChanges';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Host, PageStore } from '../../core/ports';
import type { JobKind } from '../../job/kind';
import { hasProblems } from '../../job/notices';
import { PAIRED_PAGE_SIZE } from '../../log/ref';
import { manifestOutput } from '../../output/manifestText';
import type { Pass } from '../../pipeline/pass';
import { Pipeline, type Findings, type Setup } from '../../pipeline/pipeline';
import type { Plan } from '../../pipeline/plan';
import type { FinishedLog } from '../../review/finishedLog';
import { openBase, openFolder } from '../../sides/open';
import { writeChanges } from './writeChanges';

const mirrored = (result: Result): Result => ({
  ...result,
  leftHash: result.rightHash,
  leftSize: result.rightSize,
  leftModified: result.rightModified
});

/** The folder is the left side and the manifest the right, as in a hash job. Filtered paths keep their lines. */
const planFor = (job: UpdateJob): Plan => ({
  needs: entry => !entry.leftOut,
  judge: (left, right) => (left.leftOut || left.hash === right.hash ? 'match' : 'differ'),
  adaptBorrowed: job.borrowsRight ? mirrored : undefined,
  acceptsOld: (old, { right }) => old.leftHash === right?.hash,
  pageSize: PAIRED_PAGE_SIZE,
  listsSkips: true
});

async function review(
  job: UpdateJob,
  log: FinishedLog,
  { tally, sides }: Pass,
  pages: PageStore
): Promise<Findings<UpdateJob>> {
  const { match, differ, leftOnly } = tally.counts;
  const { folder, manifest, writtenBy } = job;
  if (match + differ + leftOnly === 0)
    throw new JobError({ kind: 'nothingToHash', name: folder.displayName });
  const evidence = {
    side: 'left',
    manifestTime: sides.right.file?.stamp.modified ?? null,
    writtenBy
  } as const;
  const edited = differ > 0 ? await editedPaths(log, evidence, pages) : new Set<string>();
  const { changes, namesakes } = await sortChanges(log, edited, job.accept, job);
  if (differ + namesakes > 0 && tally.equalHashes + changes.counts.renamed === 0 && !writtenBy)
    throw new JobError({ kind: 'algorithmUnproven', name: manifest.displayName });
  return { notices: [], changes };
}

async function prepare(
  job: UpdateJob,
  { storage, pages }: Host,
  control: JobControl
): Promise<Setup<UpdateJob>> {
  const right = await openBase(job.manifest, job.prefix ?? '', storage, control);
  const rules = {
    side: 'left',
    onlySide: true,
    filters: job,
    outputs: job.output ? [job.output] : [],
    against: right
  } as const;
  const left = await openFolder(job.folder, rules, storage, control);
  return {
    sides: { left, right },
    plan: planFor(job),
    review: (log, pass) => review(job, log, pass, pages)
  };
}

/** Clean if the manifest, the new one where there is one, matches the folder. */
const grade: JobKind<UpdateJob>['grade'] = job => {
  const { changes, output } = job;
  const differs = output ? changes?.unaccepted : changes && changeCount(changes);
  return differs ? 'different' : hasProblems(job) ? 'inconclusive' : 'clean';
};

export const updateKind: JobKind<UpdateJob> = {
  picks: ({ folder, manifest, output, readings, sortedBy }) => [
    { kind: 'folder', ref: folder, reading: readings.left, optional: !!sortedBy },
    { kind: 'manifest', ref: manifest },
    ...(output ? [{ kind: 'output', ref: output } as const] : [])
  ],
  withPicks: (job, [folder, manifest, output]) => ({
    ...job,
    folder,
    manifest,
    output: output ?? null
  }),
  work: (job, host, control) =>
    job.sortedBy
      ? writeChanges(job, job.sortedBy.log, host, control)
      : new Pipeline(job, { prepare, grade }, host, control),
  output: job =>
    job.output &&
    manifestOutput(job, {
      file: job.output,
      base: job.manifest,
      hasFiles: job.changes !== undefined,
      skipped: job.changes?.unreadNew
    }),
  needsLogs: ({ state, sortedBy, writtenBy }) =>
    state === 'completed' ? [] : [sortedBy, writtenBy].flatMap(other => other?.log ?? []),
  supersedes: ({ sortedBy }) => sortedBy?.id ?? null,
  addsNotesLate: () => true,
  grade
};
