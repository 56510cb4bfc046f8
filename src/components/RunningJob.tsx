import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { openJob } from '@/hooks/useJobStarter';
import { usePalette } from '@/hooks/usePalette';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { selectRunningJob } from '@/store';
import { space } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { ProgressBar } from './ProgressBar';
import { titleOf } from './shortened';
import { jobIcons } from './statusStyles';
import { Text } from './Text';
import { Touch } from './Touch';

/** Keeps the running job in sight, above the tab bar. */
export function RunningJob() {
  const t = useWords();
  const { tint } = usePalette();
  const focused = useIsFocused();
  const job = useAppSelector(state => (focused ? selectRunningJob(state) : undefined));
  if (!job) return null;
  const percent = t.format.percent(job.fraction ?? 0);
  return (
    <Touch
      aria-label={`${t.jobs.open(titleOf(job, t))}, ${percent}`}
      onPress={() => openJob(job.id)}
    >
      <Card style={[layout.line, styles.card, { backgroundColor: tint }]}>
        <Icon name={jobIcons[job.type]} tone="primary" />
        <View style={styles.content}>
          <View style={layout.line}>
            <Text variant="strong" numberOfLines={1} style={layout.fill}>
              {titleOf(job, t)}
            </Text>
            <Text variant="control" tone="onTint">
              {percent}
            </Text>
          </View>
          <ProgressBar fraction={job.fraction} label={t.progress.label} track="card" />
        </View>
      </Card>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, marginVertical: space.s, paddingVertical: space.m },
  content: { flex: 1, gap: space.xs }
});
