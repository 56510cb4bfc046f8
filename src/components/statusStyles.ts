import { gradeOf } from '@/engine';
import type { Tone } from '@/theme';
import type { Job, JobState, Status } from '@/types';
import type { IconName } from './Icon';

export interface StatusStyle {
  icon: IconName;
  tone: Tone;
}

export const statusStyles: Record<Status, StatusStyle & { mark: Tone }> = {
  match: { icon: 'checkmark-circle', tone: 'primary', mark: 'primary' },
  leftOnly: { icon: 'arrow-back-circle', tone: 'leftOnly', mark: 'leftOnlyMark' },
  rightOnly: { icon: 'arrow-forward-circle', tone: 'rightOnly', mark: 'rightOnlyMark' },
  differ: { icon: 'close-circle', tone: 'differ', mark: 'differMark' },
  error: { icon: 'alert-circle', tone: 'error', mark: 'error' }
};

export const jobIcons = {
  hash: 'finger-print',
  compare: 'git-compare-outline',
  backup: 'albums-outline',
  update: 'sync-outline',
  file: 'document-outline'
} satisfies Record<Job['type'], IconName>;

const stateStyles: Record<JobState, StatusStyle> = {
  queued: { icon: 'time', tone: 'quiet' },
  running: { icon: 'sync-circle', tone: 'primary' },
  paused: { icon: 'pause-circle', tone: 'quiet' },
  completed: statusStyles.match,
  cancelled: { icon: 'stop-circle', tone: 'quiet' },
  failed: { icon: 'alert-circle', tone: 'differ' }
};

export function jobStyle(job: Job): StatusStyle {
  switch (gradeOf(job)) {
    case 'unfinished':
      return stateStyles[job.state];
    case 'clean':
      // The shield is for a verdict, which a job that writes a manifest does not give.
      return job.type === 'hash' || job.type === 'update'
        ? statusStyles.match
        : { icon: 'shield-checkmark', tone: 'primary' };
    case 'different':
      return statusStyles.differ;
    case 'inconclusive':
      return statusStyles.error;
  }
}
