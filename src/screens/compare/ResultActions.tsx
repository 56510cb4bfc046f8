import { StyleSheet } from 'react-native';
import { Button, type Action } from '@/components/Button';
import { isFinished } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { useWords } from '@/hooks/useWords';
import {
  canFindMoved,
  compareWithoutPrefix,
  confirmDifferentPlaces,
  findMovedFiles,
  ignoreSystemFiles,
  runAgain
} from '@/store';
import type { CompareJob, Notice } from '@/types';
import { JobControls, StartAgain } from '../jobParts/JobControls';
import { BriefProgress } from '../jobParts/JobProgress';
import { Conclusions } from '../jobParts/Notices';
import { ExportButtons } from '../jobParts/Reports';

/** A comparison's progress, and then what it comes to and what could be tried next. */
export function Outlook({ job }: { job: CompareJob }) {
  const t = useWords();
  const start = useJobStarter('replace');

  function remedyFor(notice: Notice): Action | undefined {
    if (notice.kind === 'leadingFolder') {
      return {
        label: t.results.stripPrefix,
        onPress: () => start(compareWithoutPrefix(job, notice.prefixes))
      };
    }
    if (notice.kind === 'onlySystemFilesDiffer' || notice.kind === 'discardedFilesDiffer')
      return { label: t.common.ignoreSystem, onPress: () => start(ignoreSystemFiles(job)) };
    if (notice.kind === 'maybeSameSource')
      return {
        label: t.results.differentPlaces,
        onPress: () => start(confirmDifferentPlaces(job))
      };
  }

  if (!isFinished(job)) return <BriefProgress job={job} />;
  return (
    <>
      <Conclusions job={job} remedyFor={remedyFor} />
      {canFindMoved(job) && (
        <Button
          label={t.results.findMoved}
          icon="shuffle"
          look="tinted"
          small
          onPress={() => start(findMovedFiles(job))}
          style={styles.offer}
        />
      )}
    </>
  );
}

export function ResultActions({ job }: { job: CompareJob }) {
  const t = useWords();
  const start = useJobStarter('replace');
  if (!isFinished(job)) return <JobControls job={job} />;
  if (job.state === 'failed') return <StartAgain at="/compare" />;
  const again = { label: t.results.runAgain, onPress: () => start(runAgain(job)) };
  return <ExportButtons job={job} other={again} />;
}

const styles = StyleSheet.create({ offer: { alignSelf: 'center', maxWidth: '100%' } });
