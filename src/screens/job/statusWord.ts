import type { ScreenWords } from '@/lang/screens';
import type { Job, Status } from '@/types';

/** A hash job logs its files under a comparison's statuses, but has its own words for them. */
export const statusWord = (status: Status, type: Job['type'], t: ScreenWords) =>
  type === 'hash' && status !== 'differ' ? t.hashJob.status[status] : t.status[status];
