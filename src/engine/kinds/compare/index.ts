import type { CompareJob, SideName } from '@/types';
import type { JobControl } from '../../core/control';
import type { Host } from '../../core/ports';
import type { JobKind } from '../../job/kind';
import { hasNotice } from '../../job/notices';
import { SIDES } from '../../log/statuses';
import { Pipeline, type Setup } from '../../pipeline/pipeline';
import { settleAlgorithm } from '../../sides/manifestSource';
import { openSide, type OpenSide, type Sides } from '../../sides/open';
import { movedPlan } from './movedPlan';
import { verdictOf } from './outcome';
import { comparePlan } from './plan';
import { provenDate } from './provenDate';
import { reviewComparison } from './review';
import { refuseSameSource } from './sameSource';
import { markSuspects } from './suspects';

async function openSides(job: CompareJob, { storage }: Host, control: JobControl): Promise<Sides> {
  const open = (side: SideName, against?: OpenSide) =>
    openSide(
      job[side],
      { side, against, prefix: job.stripPrefix[side], filters: job, isBase: false },
      storage,
      control
    );
  // A folder's walk depends on the manifest that it is held against.
  if (job.left.kind === 'folder' && job.right.kind === 'manifest') {
    const right = await open('right');
    return { left: await open('left', right), right };
  }
  const left = await open('left');
  return { left, right: await open('right', left) };
}

async function prepare(
  job: CompareJob,
  host: Host,
  control: JobControl
): Promise<Setup<CompareJob>> {
  const maybeSame = await refuseSameSource(job, host.storage);
  const sides = await openSides(job, host, control);
  settleAlgorithm(sides.left.source, sides.right.source);
  const moved = job.findMoved ? await movedPlan(sides, host.hasher, control) : null;
  return {
    sides,
    plan: moved ?? comparePlan,
    async review(log, pass) {
      const notices = await reviewComparison(job, log, pass, { maybeSame, moved });
      const understood = !hasNotice(notices, 'maybeOtherAlgorithm');
      return {
        notices,
        suspects: understood ? await markSuspects(job, log, pass, host.pages) : undefined,
        unchangedSince: await provenDate(job, log, pass, host.pages)
      };
    }
  };
}

const grade: JobKind<CompareJob>['grade'] = job => {
  const verdict = verdictOf(job);
  return verdict === 'identical' ? 'clean' : verdict === 'different' ? verdict : 'inconclusive';
};

/** That every file of a side has a copy. */
const vouches = ({ notices }: CompareJob) =>
  notices.some(
    notice =>
      notice.kind === 'moved' &&
      notice.unchecked === 0 &&
      (notice.noCopy === 0 || notice.noCopyRight === 0)
  );

export const compareKind: JobKind<CompareJob> = {
  picks: job => SIDES.map(side => ({ ...job[side], side, reading: job.readings[side] })),
  withPicks: (job, [left, right]) => ({
    ...job,
    left: { ...job.left, ref: left },
    right: { ...job.right, ref: right }
  }),
  work: (job, host, control) => new Pipeline(job, { prepare, grade, vouches }, host, control),
  output: () => null,
  needsLogs: ({ writtenBy }) => (writtenBy ? [writtenBy.log] : []),
  addsNotesLate: job => job.findMoved || job.left.kind !== job.right.kind,
  grade
};
