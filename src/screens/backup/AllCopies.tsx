import { useState } from 'react';
import { Caption } from '@/components/Caption';
import { DetailPage } from '@/components/DetailPage';
import { Hero } from '@/components/Hero';
import { jobIcons } from '@/components/statusStyles';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { selectJob } from '@/store';
import { FileList } from '../fileList/FileList';
import { dotted } from '../fileList/ListRow';
import { PathSearch } from '../fileList/PathSearch';
import { NotFound } from '../shell/FallbackScreens';
import { describeCopies, originalAmount, selectionOf } from './copies';

export function AllCopies({ id }: { id: string }) {
  const t = useWords();
  const job = useAppSelector(state => selectJob(state, id));
  const [query, setQuery] = useState('');
  if (job?.type !== 'backup' || !job.summary) return <NotFound />;
  const title = t.backupCheck.allFiles;
  const header = (
    <>
      <Hero icon={jobIcons.backup} title={title}>
        <Caption>{dotted(t.name(job), originalAmount(job.summary, t))}</Caption>
      </Hero>
      <PathSearch query={query} onChange={setQuery} />
    </>
  );
  return (
    <DetailPage title={title} parent={`/job/${id}`}>
      {scroll => (
        <FileList
          job={job}
          selection={selectionOf(job, 'all')}
          query={query}
          describe={result => describeCopies(job, result, 'all', t)}
          header={header}
          scroll={scroll}
        />
      )}
    </DetailPage>
  );
}
