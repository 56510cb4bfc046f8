import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Aside } from '@/components/Aside';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { useJobStarter } from '@/components/navigation';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useWords } from '@/components/words';
import { printable } from '@/lang';
import {
  canFindMoved,
  exportReport,
  findMovedFiles,
  isFinished,
  runAgain,
  useAppDispatch
} from '@/store';
import { space } from '@/theme';
import type { CompareJob, FileRef } from '@/types';
import { ButtonPair, JobControls, StartAgain } from '../JobControls';
import { Conclusions } from '../Notices';
import { usePace } from '../pace';

function Pace({ job }: { job: CompareJob }) {
  const t = useWords();
  const pace = usePace(job);
  return (
    <Card style={styles.pace}>
      <View style={[layout.line, styles.apart]}>
        <Text variant="value">{pace.percent}</Text>
        <Text variant="caption" tone="quiet">
          {pace.outlook}
        </Text>
      </View>
      <ProgressBar fraction={job.fraction} label={t.progress.label} />
      <View style={[layout.line, styles.apart]}>
        <Text variant="label" tone="quiet">
          {t.report.field(t.progress.files, pace.files)}
        </Text>
        <Text variant="label" tone="quiet">
          {pace.speed}
        </Text>
      </View>
    </Card>
  );
}

/** Progress and conclusions live here, below the tree, so that no row moves at the verdict. */
export function ResultActions({ job }: { job: CompareJob }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const start = useJobStarter('replace');
  const [saved, setSaved] = useState<FileRef | null>(null);

  if (!isFinished(job)) {
    return (
      <>
        <Pace job={job} />
        <JobControls job={job} />
      </>
    );
  }
  if (job.state === 'failed') return <StartAgain job={job} />;
  return (
    <>
      <Conclusions job={job} />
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
      {saved && (
        <Aside role="alert" aria-live="polite" numberOfLines={2}>
          {t.results.saved(printable(saved.displayName))}
        </Aside>
      )}
      <ButtonPair
        other={{ label: t.results.runAgain, onPress: () => start(runAgain(job)) }}
        main={{
          label: t.results.export,
          onPress: async () => setSaved(await dispatch(exportReport(job)))
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pace: { paddingVertical: space.m },
  apart: { flexWrap: 'wrap', justifyContent: 'space-between' },
  offer: { alignSelf: 'center' }
});
