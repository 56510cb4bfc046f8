import type { BackupJob, Notice, Result } from '@/types';
import { discardedIn, isSystemPath } from '../../sides/filters';
import { isCopy, isLookedFor } from './copyLog';

const isClutter = (path: string) => isSystemPath(path) && !discardedIn(path);

const differsEverywhere = ({ copies = [] }: Result) =>
  copies.includes('otherContent') && !copies.some(isCopy);

/** Names the cause where one would explain every missing file. */
export function likelyCause({ original, summary }: BackupJob, pages: Result[][]): Notice[] {
  const missing = summary?.missing.files ?? 0;
  const all = (holds: (result: Result) => boolean) => pages.every(page => page.every(holds));
  if (missing > 0 && all(({ noCopy, path }) => !noCopy || isClutter(path)))
    return [{ kind: 'onlySystemFilesMissing' }];
  const misread =
    original.kind === 'manifest' &&
    missing > 0 &&
    all(result => !isLookedFor(result) || differsEverywhere(result));
  if (!misread) return [];
  return missing > 1
    ? [{ kind: 'noChecksumMatches', name: original.ref.displayName }]
    : [{ kind: 'changedOrOtherAlgorithm' }];
}
