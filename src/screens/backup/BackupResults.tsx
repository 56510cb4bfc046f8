import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Caption } from '@/components/Caption';
import { Chips } from '@/components/Chips';
import { DetailPage, type ScrollProps } from '@/components/DetailPage';
import { layout } from '@/components/layout';
import { isFinished } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useWords } from '@/hooks/useWords';
import { checkAgain } from '@/store';
import type { BackupJob, Notice } from '@/types';
import { FileList } from '../fileList/FileList';
import { dotted } from '../fileList/ListRow';
import { Footnotes } from '../jobParts/Footnotes';
import { JobHero } from '../jobParts/JobHero';
import { JobProgress } from '../jobParts/JobProgress';
import { Conclusions, Notices } from '../jobParts/Notices';
import { ShareReportButton } from '../jobParts/Reports';
import { BackupLines } from './BackupLines';
import { describeCopies, originalAmount, selectionOf, type CopyFilter } from './copies';
import { MissingByExtension } from './MissingByExtension';
import { awaitsBackup, BackupActions, NextSteps, NextStepsButton } from './NextSteps';

const TROUBLES: CopyFilter[] = ['missing', 'unread'];
/** So few missing files say more than their totals, and go first. */
const SEEN_AT_A_GLANCE = 3;

function Overview({ job }: { job: BackupJob }) {
  const t = useWords();
  const start = useJobStarter('replace');
  const { original, summary, manifests } = job;
  const algorithms = manifests.left?.algorithms ?? [];
  const remedyFor = ({ kind }: Notice) =>
    kind === 'onlySystemFilesMissing'
      ? { label: t.common.ignoreSystem, onPress: () => start(checkAgain(job, true)) }
      : undefined;
  return (
    <>
      <JobHero
        job={job}
        subtitle={dotted(
          original.ref.location,
          summary && originalAmount(summary, t),
          ...algorithms
        )}
      />
      {!isFinished(job) && <JobProgress job={job} />}
      {awaitsBackup(job) && <Banner kind="info" text={t.backupCheck.originalRead} />}
      <BackupLines job={job} />
      <Notices job={job} />
      <Conclusions job={job} remedyFor={remedyFor} />
    </>
  );
}

function Ending({ job }: { job: BackupJob }) {
  const t = useWords();
  return (
    <>
      {!!job.summary?.empty && <Caption>{t.backup.empty(job.summary.empty)}</Caption>}
      <NextSteps job={job} />
      <Footnotes job={job} />
    </>
  );
}

interface TroublesProps {
  job: BackupJob;
  filters: CopyFilter[];
  scroll: ScrollProps;
}

function Troubles({ job, filters, scroll }: TroublesProps) {
  const t = useWords();
  const [filter, setFilter] = useState(filters[0]);
  const groups = job.summary?.missingByExtension ?? [];
  const totals = groups.length > 0 && <MissingByExtension groups={groups} />;
  const few = (job.summary?.missing.files ?? 0) <= SEEN_AT_A_GLANCE;
  const options = filters.map(value => ({ value, text: t.backupCheck.filters[value] }));
  return (
    <FileList
      job={job}
      selection={selectionOf(job, filter)}
      describe={result => describeCopies(job, result, filter, t)}
      scroll={scroll}
      header={
        <>
          <Overview job={job} />
          {!few && totals}
        </>
      }
      toolbar={
        <View style={layout.line}>
          <View style={layout.fill}>
            <Chips<CopyFilter>
              label={t.results.filter}
              options={options}
              value={filter}
              onChange={setFilter}
            />
          </View>
          <NextStepsButton job={job} />
        </View>
      }
      footer={
        <>
          {few && totals}
          <Ending job={job} />
        </>
      }
    />
  );
}

export function BackupResults({ job }: { job: BackupJob }) {
  const t = useWords();
  const completed = job.state === 'completed';
  const troubles = TROUBLES.filter(filter => completed && selectionOf(job, filter).most);
  return (
    <DetailPage
      title={t.name(job)}
      verdict={t.headline(job)}
      action={(completed || job.state === 'cancelled') && <ShareReportButton job={job} />}
      footer={<BackupActions job={job} />}
    >
      {troubles.length > 0 ? (
        scroll => <Troubles job={job} filters={[...troubles, 'all']} scroll={scroll} />
      ) : (
        <>
          <Overview job={job} />
          {completed && <Ending job={job} />}
        </>
      )}
    </DetailPage>
  );
}
