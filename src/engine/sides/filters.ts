import type { Filters } from '@/types';
import { nameOf } from '../util/paths';
import type { Entry } from './entry';

// Each pattern matches one whole segment, with the `/` after it if that segment is a folder.
const HIDDEN = /(^|\/)\.(?!\.?\/)[^/]*\/?/;
const SYSTEM =
  /(^|\/)(\.DS_Store|\._[^/]*|\.Spotlight-V100|\.Trashes|\.fseventsd|Thumbs\.db|desktop\.ini|System Volume Information|\$RECYCLE\.BIN|LOST\.DIR)(\/|$)/i;

const DISCARDED = /(?:^|\/)(\.Trashes|\$RECYCLE\.BIN|LOST\.DIR)\//i;

export const NO_FILTERS: Filters = { includeHidden: true, ignoreSystem: false };

export const isSystemPath = (path: string) => SYSTEM.test(path);

/** The system folder in which a user's own file lies, deleted or recovered, if it does. */
export const discardedIn = (path: string) =>
  isSystemPath(nameOf(path)) ? undefined : DISCARDED.exec(path)?.[1];

function endOfMatch(pattern: RegExp, path: string): number {
  const match = pattern.exec(path);
  return match ? match.index + match[0].length : Infinity;
}

/**
 * Marks an entry that a filter leaves out, and cuts its path after the segment at fault. A folder
 * that is left out is never opened, so it counts as one item, in a manifest too.
 */
export function applyFilters(entry: Entry, { includeHidden, ignoreSystem }: Filters): void {
  if (includeHidden && !ignoreSystem) return;
  const system = ignoreSystem ? endOfMatch(SYSTEM, entry.path) : Infinity;
  const hidden = includeHidden ? Infinity : endOfMatch(HIDDEN, entry.path);
  const end = Math.min(system, hidden);
  if (end === Infinity) return;
  entry.leftOut = system === end ? 'system' : 'hidden';
  entry.path = entry.path.slice(0, end);
  entry.key = entry.key.slice(0, end);
}

export const isFilteredOut = (path: string, { includeHidden, ignoreSystem }: Filters) =>
  (ignoreSystem && SYSTEM.test(path)) || (!includeHidden && HIDDEN.test(path));
