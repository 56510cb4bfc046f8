import type { CompareJob, Side, SideName } from '@/types';
import type { JobControl } from '../../core/control';
import type { Host } from '../../core/ports';
import type { JobKind } from '../../job/kind';
import { SIDES } from '../../log/statuses';
import { Pipeline, type Setup } from '../../pipeline/pipeline';
import { openSide, pairsOf } from '../../sides/open';
import { movedPlan } from './moved';
import { verdictOf } from './outcome';
import { comparePlan } from './plan';
import { reviewComparison } from './review';
import { refuseSameSource } from './sameSource';

async function prepare(job: CompareJob, { storage }: Host, control: JobControl): Promise<Setup> {
  function open(side: SideName, other: Side) {
    const own = other.kind === 'manifest' ? other.ref : null;
    const rules = { side, own, prefix: job.stripPrefix[side], filters: job, isBase: false };
    return openSide(job[side], rules, storage, control);
  }

  const maybeSame = await refuseSameSource(job, storage);
  const sides = { left: await open('left', job.right), right: await open('right', job.left) };
  return {
    sides,
    plan: job.findMoved ? await movedPlan(pairsOf(sides, control)) : comparePlan,
    review: (log, pass) => reviewComparison(job, log, pass, maybeSame)
  };
}

export const compareKind: JobKind<CompareJob> = {
  picks: job => SIDES.map(side => ({ ...job[side], side })),
  withPicks: (job, [left, right]) => ({
    ...job,
    left: { ...job.left, ref: left },
    right: { ...job.right, ref: right }
  }),
  work: (job, host, control) => new Pipeline(job, () => prepare(job, host, control), host, control),
  output: () => null,
  addsNotesLate: job => job.findMoved,
  grade(job) {
    const verdict = verdictOf(job);
    return verdict === 'identical' ? 'clean' : verdict === 'different' ? verdict : 'inconclusive';
  }
};
