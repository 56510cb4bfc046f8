import { statusStyles, type StatusStyle } from '@/components/statusStyles';
import { isCopy, isLookedFor } from '@/engine';
import type { ScreenWords } from '@/lang/screens';
import type { BackupJob, BackupSummary, Result } from '@/types';
import { whyUnread } from '../fileList/FileFacts';
import type { Description } from '../fileList/ListRow';
import type { Selection } from '../fileList/useListed';

export const copyStyles = {
  found: statusStyles.match,
  missing: statusStyles.differ,
  unread: statusStyles.error,
  empty: { icon: 'ellipse-outline', tone: 'quiet' },
  pending: { icon: 'document-outline', tone: 'quiet' }
} satisfies Record<string, StatusStyle>;

export function copyStatusOf(result: Result): keyof typeof copyStyles {
  if (result.status === 'error') return 'unread';
  if (result.noCopy) return 'missing';
  if (!isLookedFor(result)) return 'empty';
  return result.copies?.length && result.copies.every(isCopy) ? 'found' : 'pending';
}

/** With the empty files apart, so that the number is the one that a whole backup has. */
export const originalAmount = ({ original, empty }: BackupSummary, t: ScreenWords) =>
  t.backup.amount({ ...original, files: original.files - empty }) +
  (empty > 0 ? t.backupCheck.andEmpty(empty) : '');

export type CopyFilter = 'missing' | 'unread' | 'all';

export function selectionOf({ summary, counts, skipped }: BackupJob, name: CopyFilter): Selection {
  if (name === 'all') return { name, passes: () => true };
  const passes = (result: Result) => copyStatusOf(result) === name;
  // A manifest's malformed lines are errors too, and have no row.
  const unread = skipped.length > 0 ? counts.error : 0;
  return name === 'unread'
    ? { name, passes, most: unread }
    : { name, passes, most: summary?.missing.files, pages: summary?.missingPages };
}

/** Why each backup lacks a file and, unless only that is asked, where the others have it. */
export function describeCopies(
  job: BackupJob,
  result: Result,
  filter: CopyFilter,
  t: ScreenWords
): Description {
  const status = copyStatusOf(result);
  const remarks: Description['remarks'] = [];
  if (status === 'unread') remarks.push({ text: whyUnread(result, t), tone: 'error' });
  if (status === 'empty') remarks.push({ text: t.backupCheck.status.empty, tone: 'quiet' });
  result.copies?.forEach((copy, at) => {
    const name = job.backups[at].displayName;
    if (typeof copy === 'string')
      remarks.push({ text: t.backup.reason[copy](name), tone: 'differ' });
    else if (copy && filter === 'all')
      remarks.push({ text: t.common.field(name, copy.path), tone: 'primary' });
  });
  return { look: copyStyles[status], remarks };
}
