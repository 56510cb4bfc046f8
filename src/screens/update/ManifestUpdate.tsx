import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Card } from '@/components/Card';
import { DetailPage } from '@/components/DetailPage';
import { Name } from '@/components/Name';
import { isFinished, supersededBy } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { selectJob, shareOutput, verify, writeUpdate } from '@/store';
import type { FileRef, UpdateJob } from '@/types';
import { dotted } from '../fileList/ListRow';
import { Footnotes } from '../jobParts/Footnotes';
import { ButtonPair, JobControls, StartAgain } from '../jobParts/JobControls';
import { JobHero } from '../jobParts/JobHero';
import { JobProgress } from '../jobParts/JobProgress';
import { Notices } from '../jobParts/Notices';
import { OtherChanges, Suspects } from './ChangeGroups';
import { countOf, manifestTime } from './groups';
import { useTicks } from './useTicks';

function Actions({ job }: { job: UpdateJob }) {
  const { manifestUpdate: text, hashJob } = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  const { accept } = useTicks(job);
  const sorted = useAppSelector(state => selectJob(state, supersededBy(job)));
  const { state, output } = job;

  if (!isFinished(job)) return <JobControls job={job} />;
  if (state !== 'completed') {
    if (!sorted) return <StartAgain at="/jobs" />;
    return <Button label={text.toChanges} onPress={() => router.replace(`/job/${sorted.id}`)} />;
  }
  if (output) {
    return (
      <ButtonPair
        other={{ label: hashJob.verify, onPress: () => start(verify(job)) }}
        main={{ label: text.share, onPress: () => dispatch(shareOutput({ output })) }}
      />
    );
  }
  const anyTicked =
    accept.suspects.length > 0 || accept.groups.some(group => countOf(job, group) > 0);
  return (
    <Button
      label={text.write}
      disabled={!anyTicked}
      onPress={() => start(writeUpdate(job, accept))}
    />
  );
}

function NewManifest({ output, old }: { output: FileRef; old: FileRef }) {
  const text = useWords().manifestUpdate;
  return (
    <Card>
      <View accessible>
        <Name variant="label" tone="quiet" name={dotted(text.newManifest, output.location)} />
        <Name variant="value" name={output.displayName} />
      </View>
      <Name variant="caption" tone="quiet" name={text.oldKept(old.displayName)} />
    </Card>
  );
}

export function ManifestUpdate({ job }: { job: UpdateJob }) {
  const t = useWords();
  const text = t.manifestUpdate;
  const { state, output, manifest } = job;
  const time = manifestTime(job);
  const since = time === null ? manifest.displayName : text.since(t.format.date(time));
  return (
    <DetailPage title={t.name(job)} verdict={t.headline(job)} footer={<Actions job={job} />}>
      {output ? (
        <JobHero job={job} />
      ) : (
        <JobHero job={job} title={t.results.update} subtitle={since} />
      )}
      {!isFinished(job) && <JobProgress job={job} />}
      {state === 'completed' && (
        <>
          {output && <NewManifest output={output} old={manifest} />}
          <Suspects job={job} />
          <OtherChanges job={job} />
          {!output && <Caption>{text.ticks}</Caption>}
          <Notices job={job} />
          <Footnotes job={job} />
        </>
      )}
    </DetailPage>
  );
}
