import { statusStyles, type StatusStyle } from '@/components/statusStyles';
import { CHANGE_KINDS } from '@/engine';
import type { ScreenWords } from '@/lang/screens';
import type { ChangeKind, Result, UpdateJob } from '@/types';
import type { Selection } from '../fileList/useListed';

export type ChangeGroup = ChangeKind | 'unread';

export const GROUPS: ChangeGroup[] = [...CHANGE_KINDS, 'unread'];

export const groupStyles: Record<ChangeGroup, StatusStyle> = {
  suspect: { icon: 'warning', tone: 'differ' },
  added: { icon: 'add-circle-outline', tone: 'rightOnly' },
  renamed: { icon: 'shuffle', tone: 'primary' },
  edited: { icon: 'create-outline', tone: 'quiet' },
  deleted: { icon: 'remove-circle-outline', tone: 'leftOnly' },
  unread: statusStyles.error
};

export function groupOf({ status, change }: Result): ChangeGroup | null {
  if (status === 'error') return 'unread';
  return !change || change.kind === 'movedAway' ? null : change.kind;
}

export const countOf = ({ counts, changes }: UpdateJob, group: ChangeGroup) =>
  group === 'unread' ? counts.error : (changes?.counts[group] ?? 0);

export const filesOf = (job: UpdateJob, group: ChangeGroup): Selection => ({
  name: group,
  passes: result => groupOf(result) === group,
  most: countOf(job, group),
  pages: group === 'unread' ? undefined : job.changes?.pages[group]
});

/** When the old manifest was written, if that is known. */
export const manifestTime = ({ writtenBy, manifests }: UpdateJob) =>
  writtenBy?.time ?? manifests.right?.modified ?? null;

/** One end of a rename: a file, a folder, or the folder that was picked. */
export const placeName = (path: string, t: ScreenWords) =>
  path.replace(/\/$/, '') || t.manifestUpdate.topFolder;
