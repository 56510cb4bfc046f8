import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { DetailPage } from '@/components/DetailPage';
import { Facts } from '@/components/Facts';
import { PathText } from '@/components/PathText';
import { ProgressBar } from '@/components/ProgressBar';
import { shortNameOf, titleOf } from '@/components/shortened';
import { Text } from '@/components/Text';
import { isFinished } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { NO_VALUE, usePace } from '@/hooks/usePace';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { shareOutput, verify } from '@/store';
import { space } from '@/theme';
import type { HashJob } from '@/types';
import { ButtonPair, JobControls, StartAgain } from '../jobParts/JobControls';
import { JobHero } from '../jobParts/JobHero';
import { HashOutcome } from './HashOutcome';

function Pace({ job }: { job: HashJob }) {
  const { progress, format } = useWords();
  const pace = usePace(job);
  return (
    <>
      <Card>
        <View style={styles.figures}>
          <Text variant="display">{pace.percent}</Text>
          <Text variant="caption" tone="quiet">
            {pace.outlook}
          </Text>
        </View>
        <ProgressBar fraction={job.fraction} label={progress.label} />
        <View>
          <Text variant="label" tone="quiet">
            {job.state === 'running' ? progress.currentFile : progress.lastFile}
          </Text>
          <PathText variant="mono" path={printable(pace.currentPath ?? job.cursor) || NO_VALUE} />
        </View>
      </Card>
      <Card>
        <Facts
          facts={[
            [progress.files, pace.files],
            [progress.read, pace.read],
            [progress.speed, pace.speed ?? NO_VALUE],
            [progress.elapsed, format.duration(job.elapsedMs)]
          ]}
        />
      </Card>
    </>
  );
}

function Actions({ job }: { job: HashJob }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  if (!isFinished(job)) return <JobControls job={job} />;
  if (job.state !== 'completed') return <StartAgain at="/" />;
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
    <DetailPage title={titleOf(job, t)} footer={<Actions job={job} />}>
      <JobHero job={job} subtitle={t.hashJob.to(shortNameOf(job.output))} />
      {isFinished(job) ? job.state !== 'failed' && <HashOutcome job={job} /> : <Pace job={job} />}
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.s
  }
});
