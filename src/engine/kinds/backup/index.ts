import type { BackupJob, Counts, Whereabouts } from '@/types';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Host } from '../../core/ports';
import type { JobKind, JobPick } from '../../job/kind';
import { manifestOutput } from '../../output/manifestText';
import { Pipeline, type Setup, type Steps } from '../../pipeline/pipeline';
import { NO_SIDE } from '../../sides/open';
import { recallOriginal, restartOf } from './basis';
import { CopyLog, keptCopies, rememberedCopies } from './copyLog';
import { openBackup, refuseOverlaps } from './folders';
import { likelyCause } from './likelyCause';
import { listOriginal, type Original } from './original';
import { backupNotices, backupVerdictOf, MAX_BACKUPS } from './outcome';
import { BackupSearches, searchIn, type BackupSearch } from './searches';
import { summarise } from './summary';

/** Each result names up to four more paths, and a page must stay small. */
const RESULTS_PER_PAGE = 80;

/** A change in the original is stored as soon as it is seen, since the card may be pulled the next moment. */
const prepare: Steps<BackupJob>['prepare'] = async (job, host, control, amend) => {
  if (job.backups.length > MAX_BACKUPS) throw new JobError({ kind: 'tooManyBackups' });
  const { basis } = job;
  if (!basis) return setUp(job, await listOriginal(job, host, control), host, control);
  const restart = async () => {
    const restarted = await amend(await restartOf(job, basis, host));
    const { pickedAt, displayName: name } = job.original.ref;
    if (pickedAt !== undefined) throw new JobError({ kind: 'pickOutdated', name });
    return restarted;
  };
  const original = await recallOriginal(job, basis, host, control);
  if (!original) return prepare(await restart(), host, control, amend);
  const hasChanged = async () => (await original.hasChanged()) && restart().then(() => true);
  return setUp(job, { ...original, hasChanged }, host, control);
};

async function setUp(
  job: BackupJob,
  original: Original,
  host: Host,
  control: JobControl
): Promise<Setup<BackupJob>> {
  const { basis } = job;
  const { files } = original;
  const name = job.original.ref.displayName;
  if (job.output && [...files.algorithms].some(algorithm => algorithm !== 'SHA-256'))
    throw new JobError({ kind: 'cannotSaveList', name });

  const where: Whereabouts = files.folder?.root.description ?? basis?.readings.left ?? {};
  const remembered = await rememberedCopies(job, host.pages);
  const log = new CopyLog();
  const takenDevices = new Set([where.device]);
  const searches: BackupSearch[] = [];
  const backups = await Promise.all(
    job.backups.map(async (ref, at) => {
      const kept = basis?.kept[at];
      if (kept) return { ref, copies: await keptCopies(basis, at, host.pages), facts: () => kept };
      const backup = await openBackup(ref, where, host, control);
      const copies = searchIn(
        backup,
        remembered[at] ?? new Map(),
        { files, log, takenDevices },
        host,
        control
      );
      searches.push(copies);
      return {
        ref,
        copies,
        facts: () => ({ ...backup.root.description, unreadable: copies.search.unreadable })
      };
    })
  );
  log.sources = backups.map(({ copies }) => copies);
  const located = backups.map(({ ref, facts }) => ({ ...facts(), ref }));
  for (const { device } of located) takenDevices.add(device);
  await refuseOverlaps(
    job.original.kind === 'folder' ? { ...where, ref: job.original.ref } : null,
    located,
    host.storage
  );

  return {
    sides: { left: original.side, right: NO_SIDE },
    plan: {
      needs: () => true,
      judge: () => 'match',
      logged: (result, page) => log.logged(result, page),
      pageSize: RESULTS_PER_PAGE,
      keepsHeads: true,
      listsSkips: true
    },
    companion: new BackupSearches(original, searches, log, control),
    async review(_, pass) {
      if (job.output && !hasReadFiles(pass.tally))
        throw new JobError({ kind: 'nothingToHash', name });
      await log.finish(pass.log, control);
      const findings = {
        summary: await summarise(
          log.pages,
          backups.map(({ facts }) => facts())
        ),
        readings: (basis ?? pass.snapshot(true).progress).readings,
        ...(basis && { manifests: basis.manifests })
      };
      const done = { ...job, ...findings };
      const list = basis ? basis.manifests.left : original.side.source;
      const cause = likelyCause(done, log.pages, list?.namesAlgorithm);
      return { ...findings, notices: [...backupNotices(done), ...cause] };
    }
  };
}

/** A backup check logs its original as a hash job does, and adds the copies. */
const hasReadFiles = ({ counts }: { counts: Counts }) => counts.leftOnly > 0;

const grade: JobKind<BackupJob>['grade'] = job => {
  const verdict = backupVerdictOf(job);
  return verdict === 'backedUp' ? 'clean' : verdict === 'missing' ? 'different' : 'inconclusive';
};

export const backupKind: JobKind<BackupJob> = {
  picks: ({ original, backups, output, basis, summary, readings }) => [
    { ...original, reading: readings.left, optional: !!basis },
    ...backups.map((ref, at): JobPick => ({
      kind: 'folder',
      ref,
      reading: summary?.backups[at].reading ?? undefined,
      optional: !!basis?.kept[at]
    })),
    ...(output ? [{ kind: 'output', ref: output } as const] : [])
  ],
  withPicks: (job, [ref, ...rest]) => ({
    ...job,
    original: { ...job.original, ref },
    backups: rest.slice(0, job.backups.length),
    output: rest[job.backups.length] ?? null
  }),
  work: (job, host, control) => new Pipeline(job, { prepare, grade }, host, control),
  output: job =>
    job.output &&
    manifestOutput(job, {
      file: job.output,
      base: job.original.kind === 'manifest' ? job.original.ref : null,
      hasFiles: hasReadFiles(job)
    }),
  needsLogs: ({ basis, state }) => (basis && state !== 'completed' ? [basis.log] : []),
  supersedes: ({ basis }) => basis?.supersedes ?? null,
  addsNotesLate: () => true,
  grade
};
