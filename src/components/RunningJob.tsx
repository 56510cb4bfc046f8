import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { openJob } from '@/hooks/useJobStarter';
import { usePalette } from '@/hooks/usePalette';
import { useRoom } from '@/hooks/useRoom';
import { useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { selectRunningJob } from '@/store';
import { growth, space } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { ProgressBar } from './ProgressBar';
import { jobIcons } from './statusStyles';
import { Text } from './Text';
import { Touch } from './Touch';

/** Keeps the running job in sight, above the tab bar. */
export function RunningJob() {
  const t = useWords();
  const { tint } = usePalette();
  const { short } = useRoom();
  const focused = useIsFocused();
  const job = useAppSelector(state => (focused ? selectRunningJob(state) : undefined));
  if (!job) return null;
  const percent = job.fraction === null ? t.progress.counting : t.format.percent(job.fraction);
  return (
    <Touch aria-label={`${t.jobs.open(t.name(job))}, ${percent}`} onPress={() => openJob(job.id)}>
      <Card style={[layout.line, styles.card, { backgroundColor: tint }]}>
        <Icon name={jobIcons[job.type]} tone="primary" />
        <View style={styles.content}>
          <View style={layout.line}>
            <Text
              variant="strong"
              numberOfLines={short ? 1 : 3}
              maxFontSizeMultiplier={growth.control}
              style={layout.fill}
            >
              {t.name(job)}
            </Text>
            <Text variant="control" tone="onTint" maxFontSizeMultiplier={growth.control}>
              {percent}
            </Text>
          </View>
          <ProgressBar fraction={job.fraction} busy track="card" />
        </View>
      </Card>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, marginVertical: space.s, paddingVertical: space.m },
  content: { flex: 1, gap: space.xs }
});
