import type { CompareJob } from '@/types';
import { editedPaths } from '../../changes/edits';
import { PathList } from '../../core/pathList';
import type { PageStore } from '../../core/ports';
import { SIDES } from '../../log/statuses';
import type { Pass } from '../../pipeline/pass';
import type { FinishedLog } from '../../review/finishedLog';

/** Where a manifest is compared with a folder, marks each differing file as edited or as suspect. */
export async function markSuspects(
  { writtenBy }: CompareJob,
  log: FinishedLog,
  { tally, sides }: Pass,
  pages: PageStore
): Promise<CompareJob['suspects']> {
  const side = SIDES.find(name => sides[name].root);
  const manifest = sides.left.file ?? sides.right.file;
  if (!side || !manifest || tally.counts.differ === 0) return undefined;
  const edited = await editedPaths(
    log,
    { side, manifestTime: manifest.stamp.modified, writtenBy },
    pages
  );
  const suspects = new PathList();
  await log.rewrite(results =>
    results.map(result => {
      if (result.status !== 'differ') return result;
      const kind = edited.has(result.path) ? 'edited' : 'suspect';
      if (kind === 'suspect') suspects.add(result.path);
      return { ...result, change: { kind } };
    })
  );
  return suspects.summary;
}
