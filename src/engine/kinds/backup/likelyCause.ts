import type { BackupJob, Notice, Result } from '@/types';
import { algorithmOfFile } from '../../manifest/checksum';
import { discardedIn, isSystemPath } from '../../sides/filters';
import { nameOf } from '../../util/paths';

const isClutter = (path: string) => isSystemPath(path) && !discardedIn(path);

/** Names the cause where one would explain every missing file. */
export function likelyCause(
  { original, summary }: BackupJob,
  pages: Result[][],
  namesAlgorithm = false
): Notice[] {
  if (!summary?.missing.files) return [];
  const some = (holds: (result: Result) => boolean) => pages.some(page => page.some(holds));
  if (!some(({ noCopy, path }) => !!noCopy && !isClutter(path)))
    return [{ kind: 'onlySystemFilesMissing' }];

  if (original.kind !== 'manifest' || namesAlgorithm) return [];
  if (summary.backups.some(({ found }) => found > 0)) return [];
  const name = original.ref.displayName;
  // With none of its names there, `card.sha256` is of a card that has yet to be copied.
  const inDoubt =
    !algorithmOfFile(nameOf(name)) || some(({ copies = [] }) => copies.includes('otherContent'));
  return inDoubt ? [{ kind: 'noChecksumMatches', name }] : [];
}
