import { useState } from 'react';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Chips } from '@/components/Chips';
import { DetailPage } from '@/components/DetailPage';
import { Hero } from '@/components/Hero';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import type { ScreenWords } from '@/lang/screens';
import { selectJob } from '@/store';
import { size } from '@/theme';
import type { Result, UpdateJob } from '@/types';
import { whyUnread } from '../fileList/FileFacts';
import { FileList } from '../fileList/FileList';
import { ListRow, type Description } from '../fileList/ListRow';
import { PathSearch } from '../fileList/PathSearch';
import { LongList, type ListParts } from '../jobParts/LongList';
import { NotFound } from '../shell/FallbackScreens';
import { countOf, filesOf, GROUPS, groupStyles, placeName, type ChangeGroup } from './groups';
import { SuspectTick } from './Tick';

const VIEWS = ['folders', 'files'] as const;
const WORTH_SEARCHING = 10;

function describe(job: UpdateJob, group: ChangeGroup, result: Result, t: ScreenWords): Description {
  const text = t.manifestUpdate;
  const { path, change, leftModified } = result;
  const suspect = group === 'suspect';
  const remarks = [
    group === 'unread' && whyUnread(result, t),
    change?.path && text.was(change.path),
    (suspect || group === 'edited') &&
      leftModified !== null &&
      `${t.file.modified} ${t.format.dateAndTime(leftModified)}`,
    suspect && job.output && (change?.accepted ? text.accepted : text.notAccepted)
  ];
  return {
    look: groupStyles[group],
    remarks: remarks.flatMap(remark => (remark ? { text: remark, tone: 'quiet' } : [])),
    control: suspect && !job.output && <SuspectTick job={job} path={path} />
  };
}

interface RenamesProps extends ListParts {
  job: UpdateJob;
  showFiles(under: string): void;
}

function Renames({ job, showFiles, ...parts }: RenamesProps) {
  const t = useWords();
  const renames = job.changes?.renames ?? [];
  const count = countOf(job, 'renamed');
  const partial = renames.reduce((sum, { files }) => sum + files, 0) < count;

  function renderRow(index: number) {
    const { from, to, files } = renames[index];
    return (
      <ListRow
        look={files > 1 ? { icon: 'folder', tone: 'primary' } : groupStyles.renamed}
        name={placeName(to, t)}
        facts={[
          t.manifestUpdate.was(placeName(from, t)),
          files > 1 ? t.manifestUpdate.files(files) : ''
        ]}
        remarks={[]}
        first={index === 0}
        last={index === renames.length - 1}
        onPress={() => showFiles(to)}
      />
    );
  }

  const all = (
    <Button label={t.results.showAll(count)} look="tinted" small onPress={() => showFiles('')} />
  );
  return (
    <LongList
      {...parts}
      count={renames.length}
      view="folders"
      rowHeight={size.row}
      renderRow={renderRow}
      footer={partial ? all : undefined}
    />
  );
}

function Files({ job, group }: { job: UpdateJob; group: ChangeGroup }) {
  const t = useWords();
  const text = t.manifestUpdate;
  const hasFolders = group === 'renamed' && !!job.changes?.renames.some(({ files }) => files > 1);
  const [view, setView] = useState<(typeof VIEWS)[number]>(hasFolders ? 'folders' : 'files');
  const [query, setQuery] = useState('');
  const count = countOf(job, group);
  const title = text.group[group](count);

  function show(chosen: typeof view, under = '') {
    setView(chosen);
    setQuery(under);
  }

  const header = (
    <>
      <Hero icon={groupStyles[group].icon} title={title}>
        <Caption>
          {group === 'suspect' && !job.output ? text.suspects(count) : text.meaning[group]}
        </Caption>
      </Hero>
      {hasFolders && (
        <Chips
          label={t.results.filter}
          options={VIEWS.map(value => ({ value, text: text.views[value] }))}
          value={view}
          onChange={show}
        />
      )}
      {view === 'files' && (hasFolders || count > WORTH_SEARCHING) && (
        <PathSearch query={query} onChange={setQuery} />
      )}
    </>
  );
  return (
    <DetailPage title={title} parent={`/job/${job.id}`}>
      {scroll =>
        view === 'folders' ? (
          <Renames
            job={job}
            showFiles={under => show('files', under)}
            header={header}
            scroll={scroll}
          />
        ) : (
          <FileList
            job={job}
            selection={filesOf(job, group)}
            query={query}
            describe={result => describe(job, group, result, t)}
            header={header}
            scroll={scroll}
          />
        )
      }
    </DetailPage>
  );
}

export function GroupFiles({ id, name }: { id: string; name: string }) {
  const job = useAppSelector(state => selectJob(state, id));
  const group = GROUPS.find(known => known === name);
  return job?.type === 'update' && job.changes && group ? (
    <Files job={job} group={group} />
  ) : (
    <NotFound />
  );
}
