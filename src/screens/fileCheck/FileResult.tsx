import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailPage } from '@/components/DetailPage';
import { HashValue } from '@/components/HashValue';
import { algorithmOf, fileVerdictOf, isFinished, nameOf } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { pickFileToCheck, shareChecksum } from '@/store';
import type { FileFindings, FileJob } from '@/types';
import { dotted } from '../fileList/ListRow';
import { Footnotes } from '../jobParts/Footnotes';
import { JobControls } from '../jobParts/JobControls';
import { JobHero } from '../jobParts/JobHero';
import { BriefProgress } from '../jobParts/JobProgress';
import { Notices } from '../jobParts/Notices';
import { Expectation, ExpectButtons } from './Expectation';

/** The SHA-256 and, just above the expected checksum, the digest that was held against it. */
function Digests({ findings: { digests, listed } }: { findings: FileFindings }) {
  const text = useWords().oneFile;
  const algorithms = new Set(['SHA-256', algorithmOf(listed?.hash ?? '') ?? 'SHA-256'] as const);
  return [...algorithms].map(algorithm => {
    const hash = digests[algorithm];
    return (
      hash !== undefined && (
        <Card key={algorithm}>
          <HashValue hash={hash} label={text.own(algorithm)} spoken={text.copy(algorithm)} />
        </Card>
      )
    );
  });
}

function Advice({ job }: { job: FileJob }) {
  const text = useWords().oneFile;
  const verdict = fileVerdictOf(job);
  if (verdict === 'differs' || verdict === 'notListed')
    return <Banner kind="warning" text={text[verdict]} />;
  const path = verdict === 'matches' && job.findings?.listed?.path;
  const renamed = !!path && nameOf(path).normalize() !== nameOf(job.file.displayName).normalize();
  return renamed && <Banner kind="info" text={text.otherName} />;
}

export function FileResult({ job }: { job: FileJob }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  const { id, file, expected, findings } = job;
  const finished = isFinished(job);
  const answered = fileVerdictOf(job) !== 'unfinished';
  const size = findings?.stamp.size ?? null;
  return (
    <DetailPage
      title={t.name(job)}
      verdict={t.headline(job)}
      action={
        answered && (
          <IconButton
            icon="share-outline"
            label={t.oneFile.share}
            onPress={() => dispatch(shareChecksum(job))}
          />
        )
      }
      footer={
        finished ? (
          <Button label={t.oneFile.another} onPress={() => start(pickFileToCheck())} />
        ) : (
          <JobControls job={job} />
        )
      }
    >
      <JobHero job={job} subtitle={dotted(file.location, size !== null && t.format.bytes(size))} />
      <Advice job={job} />
      {answered && <Notices job={job} />}
      {finished ? findings && <Digests findings={findings} /> : <BriefProgress job={job} />}
      {expected && <Expectation expected={expected} listed={answered ? findings?.listed : null} />}
      <ExpectButtons jobId={id} />
      {answered && <Footnotes job={job} />}
    </DetailPage>
  );
}
