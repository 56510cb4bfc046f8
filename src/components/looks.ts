import { isInDoubt, verdictOf } from '@/store';
import type { Tone } from '@/theme';
import type { Job, JobState, Status, Verdict } from '@/types';
import type { IconName } from './Icon';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const statusLooks: Record<Status, Look & { mark: Tone }> = {
  match: { icon: 'checkmark-circle', tone: 'primary', mark: 'primary' },
  leftOnly: { icon: 'arrow-back-circle', tone: 'leftOnly', mark: 'leftOnlyMark' },
  rightOnly: { icon: 'arrow-forward-circle', tone: 'rightOnly', mark: 'rightOnlyMark' },
  differ: { icon: 'close-circle', tone: 'differ', mark: 'differMark' },
  error: { icon: 'alert-circle', tone: 'error', mark: 'error' }
};

export const jobIcons = {
  hash: 'finger-print',
  compare: 'git-compare-outline'
} satisfies Record<Job['type'], IconName>;

const stateLooks: Record<JobState, Look> = {
  queued: { icon: 'time', tone: 'quiet' },
  running: { icon: 'sync-circle', tone: 'primary' },
  paused: { icon: 'pause-circle', tone: 'quiet' },
  completed: statusLooks.match,
  cancelled: { icon: 'stop-circle', tone: 'quiet' },
  failed: { icon: 'alert-circle', tone: 'differ' }
};

const verdictLooks: Record<Exclude<Verdict, 'unfinished'>, Look> = {
  identical: { icon: 'shield-checkmark', tone: 'primary' },
  different: statusLooks.differ,
  inconclusive: statusLooks.error
};

export function lookOf(job: Job): Look {
  const verdict = verdictOf(job);
  if (verdict === 'unfinished') return stateLooks[job.state];
  if (job.type === 'compare') return verdictLooks[verdict];
  const flawed = job.counts.rightOnly > 0 || isInDoubt(job);
  return flawed ? verdictLooks.inconclusive : stateLooks.completed;
}
