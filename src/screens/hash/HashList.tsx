import { Caption } from '@/components/Caption';
import { DetailPage } from '@/components/DetailPage';
import { Hero } from '@/components/Hero';
import { jobIcons } from '@/components/statusStyles';
import { hashStatusOf, LOGGED_AS } from '@/engine';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { selectJob } from '@/store';
import { Tree } from '../jobParts/Tree';
import type { StatusWord } from '../jobParts/TreeRow';
import { NotFound } from '../shell/FallbackScreens';

const statusWord: StatusWord = (status, t) => t.hashJob.status[hashStatusOf(status)];

/** Every file that a hash job skipped, or found gone. */
export function HashList({ id, status }: { id: string; status: 'skipped' | 'gone' }) {
  const t = useWords();
  const job = useAppSelector(state => selectJob(state, id));
  if (job?.type !== 'hash') return <NotFound />;
  const title = t.hashJob.lists[status];
  const header = (
    <Hero icon={jobIcons.hash} title={title}>
      <Caption>{t.name(job)}</Caption>
    </Hero>
  );
  return (
    <DetailPage title={title} parent={`/job/${id}`}>
      {scroll => (
        <Tree
          job={job}
          firstFilter={status === 'gone' ? status : LOGGED_AS[status]}
          statusWord={statusWord}
          header={header}
          scroll={scroll}
        />
      )}
    </DetailPage>
  );
}
