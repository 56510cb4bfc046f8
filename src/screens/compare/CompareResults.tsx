import { DetailPage } from '@/components/DetailPage';
import { ProgressBar } from '@/components/ProgressBar';
import { isFinished, SIDES } from '@/engine';
import { useRoom } from '@/hooks/useRoom';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import type { ScreenWords } from '@/lang/screens';
import type { CompareJob } from '@/types';
import { Footnotes } from '../jobParts/Footnotes';
import { JobHero } from '../jobParts/JobHero';
import { BriefProgress } from '../jobParts/JobProgress';
import { BadLines, Notices } from '../jobParts/Notices';
import { ShareReportButton } from '../jobParts/Reports';
import { Tree } from '../jobParts/Tree';
import type { StatusWord } from '../jobParts/TreeRow';
import { Filters, SearchBar } from './Filters';
import { NoRows } from './NoRows';
import { Outlook, ResultActions } from './ResultActions';
import { Summary } from './Summary';
import { Suspects } from './Suspects';
import { useSearch } from './useSearch';

// The summary's words for these are as short as they can be, which leaves room for the name.
const statusWord: StatusWord = (status, t) =>
  (status.endsWith('Only') ? t.total : t.status)[status];

/** Each side's drive, or else its kind, and the algorithm where a list decides it. */
function subtitleOf(job: CompareJob, t: ScreenWords) {
  if (SIDES.every(side => job[side].kind === 'folder' && !job[side].ref.location)) return undefined;
  const places = SIDES.map(side =>
    t.common.field(t.side[side], job[side].ref.location ?? t.kind[job[side].kind])
  );
  const [first = [], second = first] = Object.values(job.manifests).map(list => list.algorithms);
  return [...places, ...first.filter(algorithm => second.includes(algorithm))].join(' · ');
}

export function CompareResults({ job }: { job: CompareJob }) {
  const t = useWords();
  const { short } = useRoom();
  const { searching, openSearch, closeSearch } = useSearch();
  const errorsOnly = useAppSelector(state => state.results.view.filter === 'error');

  const refused = job.state === 'failed' && job.filesDone === 0;
  // Where there is room, the outlook sits below the tree, so that no row moves at the verdict.
  const header = (
    <>
      <JobHero job={job} subtitle={subtitleOf(job, t)} />
      <Suspects job={job} />
      {short && <Outlook job={job} />}
      {!refused && <Summary counts={job.counts} />}
      <Notices job={job} withoutBadLines={errorsOnly} />
    </>
  );
  const actions = (
    <>
      {!short && <Outlook job={job} />}
      <ResultActions job={job} />
    </>
  );
  const footer = (
    <>
      {!isFinished(job) &&
        (short ? (
          <ProgressBar fraction={job.fraction} busy={job.state === 'running'} />
        ) : (
          searching && <BriefProgress job={job} />
        ))}
      {!searching && actions}
    </>
  );

  return (
    <DetailPage
      title={t.name(job)}
      verdict={t.headline(job)}
      // A search takes the top of the screen, which leaves room for rows above the keyboard.
      topBar={searching ? <SearchBar onClose={closeSearch} /> : undefined}
      action={!refused && <ShareReportButton job={job} />}
      footer={footer}
    >
      {scroll => (
        <Tree
          job={job}
          firstFilter="differences"
          statusWord={statusWord}
          header={!searching && header}
          toolbar={!searching && !refused && <Filters onSearch={openSearch} />}
          empty={<NoRows job={job} />}
          footer={
            <>
              {errorsOnly && <BadLines job={job} />}
              {!searching && <Footnotes job={job} />}
            </>
          }
          scroll={scroll}
        />
      )}
    </DetailPage>
  );
}
