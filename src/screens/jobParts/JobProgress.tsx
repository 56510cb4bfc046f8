import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { PathText } from '@/components/PathText';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { NO_VALUE, usePace } from '@/hooks/usePace';
import { useWords } from '@/hooks/useWords';
import { space, type TextVariant } from '@/theme';
import type { Job } from '@/types';

function Gauge({ job, variant }: { job: Job; variant: TextVariant }) {
  const { percent, outlook } = usePace(job);
  return (
    <>
      <View style={styles.apart}>
        {percent !== null && <Text variant={variant}>{percent}</Text>}
        {outlook !== '' && (
          <Text variant={percent ? 'caption' : 'value'} tone={percent ? 'quiet' : 'text'}>
            {outlook}
          </Text>
        )}
      </View>
      <ProgressBar fraction={job.fraction} busy={job.state === 'running'} />
    </>
  );
}

/** It grows and never shrinks, so that passing names do not shake the page. */
function SteadyPath({ path }: { path: string }) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={{ minHeight }}
      onLayout={event => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
    >
      <PathText variant="mono" path={path || NO_VALUE} />
    </View>
  );
}

/** The progress of an unfinished job, for a screen that has nothing else to show. */
export function JobProgress({ job }: { job: Job }) {
  const { progress, format } = useWords();
  const pace = usePace(job);
  return (
    <>
      <Card>
        <Gauge job={job} variant="display" />
        <View>
          <Text variant="label" tone="quiet">
            {job.state === 'running' ? progress.currentFile : progress.lastFile}
          </Text>
          <SteadyPath path={pace.currentPath ?? job.cursor} />
        </View>
      </Card>
      <Card>
        <Facts
          facts={[
            [job.type === 'backup' ? progress.originalFiles : progress.files, pace.files],
            [progress.read, pace.read],
            [progress.speed, pace.speed ?? NO_VALUE],
            [progress.elapsed, format.duration(job.elapsedMs)]
          ]}
        />
      </Card>
    </>
  );
}

/** The same in one small card, for a screen that also has results. */
export function BriefProgress({ job }: { job: Job }) {
  const { progress, common } = useWords();
  const pace = usePace(job);
  return (
    <Card style={styles.brief}>
      <Gauge job={job} variant="value" />
      <View style={styles.apart}>
        <Text variant="label" tone="quiet">
          {job.type === 'file'
            ? common.field(progress.read, pace.read)
            : common.field(progress.files, pace.files)}
        </Text>
        <Text variant="label" tone="quiet">
          {pace.speed}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  brief: { paddingVertical: space.m },
  apart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.s
  }
});
