import { Aside } from '@/components/Aside';
import { DetailPage } from '@/components/DetailPage';
import { Hero } from '@/components/Hero';
import { jobIcons } from '@/components/looks';
import { titleOf } from '@/components/shortened';
import { useWords } from '@/components/words';
import { selectJob, useAppSelector } from '@/store';
import { NotFound } from '../shell/Trouble';
import { Tree } from './results/Tree';

/** Every file that a hash job skipped, or found gone. */
export function HashList({ id, status }: { id: string; status: 'error' | 'rightOnly' }) {
  const t = useWords();
  const job = useAppSelector(state => selectJob(state, id));
  if (job?.type !== 'hash') return <NotFound />;
  const title = t.hashJob.lists[status];
  const header = (
    <Hero icon={jobIcons.hash} title={title}>
      <Aside numberOfLines={2}>{titleOf(job, t)}</Aside>
    </Hero>
  );
  return (
    <DetailPage title={title} parent={`/job/${id}`}>
      {scroll => <Tree job={job} firstFilter={status} header={header} scroll={scroll} />}
    </DetailPage>
  );
}
