import { Empty } from '@/components/Empty';
import { isFinished, verdictOf } from '@/engine';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import type { CompareJob } from '@/types';
import { noticesAt } from '../jobParts/noticePlaces';

/** Says why the tree is empty. Only a proven verdict gets "No differences." */
export function NoRows({ job }: { job: CompareJob }) {
  const { results: text, format } = useWords();
  const { filter, query } = useAppSelector(state => state.results.view);
  const whole = job.state === 'completed';
  const hint = whole ? (filter === 'all' ? undefined : text.widen) : text.notAllReached;

  if (query.trim())
    return (
      <Empty icon="search-outline" title={whole ? text.noneFound : text.noneFoundYet} body={hint} />
    );
  if (filter === 'error' && noticesAt(job, 'badLines').length > 0) return null;
  if (filter !== 'differences')
    return <Empty icon="funnel-outline" title={text.noneOfKind} body={hint} />;
  if (job.filesDone === 0) return null;
  if (!isFinished(job)) return <Empty icon="hourglass-outline" title={text.noneYet} />;
  if (verdictOf(job) !== 'identical')
    return <Empty icon="help-circle-outline" title={text.noneProven} />;

  const read = job.bytesDone > 0 ? format.bytes(job.bytesDone) : null;
  return (
    <Empty
      icon="checkmark-done-outline"
      title={text.none}
      body={text.matched(job.counts.match, read)}
    />
  );
}
