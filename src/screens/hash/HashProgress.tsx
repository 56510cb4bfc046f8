import { DetailPage } from '@/components/DetailPage';
import { isFinished } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { redraftHash, shareOutput, verify } from '@/store';
import type { HashJob } from '@/types';
import { ButtonPair, JobControls, StartAgain } from '../jobParts/JobControls';
import { JobHero } from '../jobParts/JobHero';
import { JobProgress } from '../jobParts/JobProgress';
import { HashOutcome } from './HashOutcome';

function Actions({ job }: { job: HashJob }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  if (!isFinished(job)) return <JobControls job={job} />;
  if (job.state !== 'completed')
    return (
      <StartAgain at={job.base ? '/extend' : '/'} prepare={() => dispatch(redraftHash(job))} />
    );
  return (
    <ButtonPair
      other={{ label: t.hashJob.verify, onPress: () => start(verify(job)) }}
      main={{ label: t.hashJob.share, onPress: () => dispatch(shareOutput(job)) }}
    />
  );
}

export function HashProgress({ job }: { job: HashJob }) {
  const t = useWords();
  return (
    <DetailPage title={t.name(job)} verdict={t.headline(job)} footer={<Actions job={job} />}>
      <JobHero job={job} subtitle={t.hashJob.to(job.output.displayName)} />
      {isFinished(job) ? (
        job.state !== 'failed' && <HashOutcome job={job} />
      ) : (
        <JobProgress job={job} />
      )}
    </DetailPage>
  );
}
