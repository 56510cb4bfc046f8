import { Caption } from '@/components/Caption';
import { Empty } from '@/components/Empty';
import { isFinished, readsFolder, verdictOf } from '@/engine';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import type { CompareJob } from '@/types';

/** Says why the tree is empty. Only a proven verdict gets "No differences." */
export function NoRows({ job }: { job: CompareJob }) {
  const { results: text, report, format } = useWords();
  const { filter, query } = useAppSelector(state => state.results.view);
  const widen = filter === 'all' ? undefined : text.widen;

  if (query.trim()) return <Empty icon="search-outline" title={text.noneFound} body={widen} />;
  if (filter !== 'differences')
    return <Empty icon="funnel-outline" title={text.noneOfKind} body={widen} />;
  if (job.filesDone === 0) return null;
  if (!isFinished(job)) return <Empty icon="hourglass-outline" title={text.noneYet} />;
  if (verdictOf(job) !== 'identical')
    return <Empty icon="help-circle-outline" title={report.noneSoFar} />;

  const read = job.bytesDone > 0 ? format.bytes(job.bytesDone) : null;
  return (
    <Empty
      icon="checkmark-done-outline"
      title={report.noDifferences}
      body={text.matched(job.counts.match, read)}
    >
      {readsFolder(job) && job.unchangedSince === null && <Caption>{text.cacheWarning}</Caption>}
    </Empty>
  );
}
