import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { isFinished } from '@/engine';
import { useJobStarter } from '@/hooks/useJobStarter';
import { usePace } from '@/hooks/usePace';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import {
  canFindMoved,
  compareWithoutPrefix,
  exportReport,
  findMovedFiles,
  ignoreSystemFiles,
  runAgain
} from '@/store';
import { space } from '@/theme';
import type { CompareJob, FileRef, Notice } from '@/types';
import { ButtonPair, JobControls, StartAgain } from '../jobParts/JobControls';
import { Conclusions } from '../jobParts/Notices';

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

  function remedyFor(notice: Notice): Action | undefined {
    if (notice.kind === 'leadingFolder') {
      return {
        label: t.results.stripPrefix,
        onPress: () => start(compareWithoutPrefix(job, notice.prefixes))
      };
    }
    if (notice.kind === 'onlySystemFilesDiffer') {
      return { label: t.common.ignoreSystem, onPress: () => start(ignoreSystemFiles(job)) };
    }
  }

  if (!isFinished(job)) {
    return (
      <>
        <Pace job={job} />
        <JobControls job={job} />
      </>
    );
  }
  if (job.state === 'failed') return <StartAgain at="/compare" />;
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
      {saved && (
        <Caption role="alert" aria-live="polite" numberOfLines={2}>
          {t.results.saved(printable(saved.displayName))}
        </Caption>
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
