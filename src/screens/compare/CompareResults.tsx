import { useState } from 'react';
import { DetailPage } from '@/components/DetailPage';
import { Sheet } from '@/components/Overlay';
import { titleOf } from '@/components/shortened';
import { isFinished } from '@/engine';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { exportReport, shareReport } from '@/store';
import type { CompareJob, SideName } from '@/types';
import { JobHero } from '../jobParts/JobHero';
import { Footnotes, Notices } from '../jobParts/Notices';
import { Tree } from '../jobParts/Tree';
import type { StatusWord } from '../jobParts/TreeRow';
import { Filters } from './Filters';
import { NoRows } from './NoRows';
import { ResultActions } from './ResultActions';
import { Summary } from './Summary';

// The summary's words for these are as short as they can be, which leaves room for the name.
const statusWord: StatusWord = (status, t) =>
  (status.endsWith('Only') ? t.total : t.status)[status];

export function CompareResults({ job }: { job: CompareJob }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const [searching, setSearching] = useState(false);
  const [sharing, setSharing] = useState(false);

  const place = (side: SideName) =>
    t.report.field(t.side[side], job[side].ref.location ?? t.kind[job[side].kind]);
  const refused = job.state === 'failed' && job.filesDone === 0;
  // A search takes the top of the screen, which leaves room for rows above the keyboard.
  const header = (
    <>
      {!searching && (
        <>
          <JobHero job={job} subtitle={`${place('left')} · ${place('right')}`} />
          {!refused && <Summary counts={job.counts} />}
          <Notices job={job} />
        </>
      )}
      {!refused && <Filters searching={searching} onSearching={setSearching} />}
    </>
  );

  const share = {
    icon: 'share-outline',
    label: t.results.share,
    onPress: () => setSharing(true)
  } as const;
  // A finished job has this as its main button.
  const asText = {
    icon: 'download-outline',
    label: t.results.export,
    onPress: () => dispatch(exportReport(job))
  } as const;

  return (
    <>
      <DetailPage
        title={titleOf(job, t)}
        withoutHero={searching}
        action={refused ? undefined : share}
        footer={!searching && <ResultActions job={job} />}
      >
        {scroll => (
          <Tree
            job={job}
            firstFilter="differences"
            statusWord={statusWord}
            header={header}
            empty={<NoRows job={job} />}
            footer={<Footnotes job={job} />}
            scroll={scroll}
          />
        )}
      </DetailPage>
      {sharing && (
        <Sheet
          title={t.results.share}
          options={[
            {
              icon: 'document-outline',
              label: t.results.asPdf,
              onPress: () => dispatch(shareReport(job, 'pdf'))
            },
            {
              icon: 'code-slash-outline',
              label: t.results.asJson,
              onPress: () => dispatch(shareReport(job, 'json'))
            },
            ...(isFinished(job) ? [] : [asText])
          ]}
          onDismiss={() => setSharing(false)}
        />
      )}
    </>
  );
}
