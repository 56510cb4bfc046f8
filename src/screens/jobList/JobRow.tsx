import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Name } from '@/components/Name';
import { Sheet } from '@/components/Overlay';
import { ProgressBar } from '@/components/ProgressBar';
import { titleOf } from '@/components/shortened';
import { jobIcons, jobStyle } from '@/components/statusStyles';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { openJob } from '@/hooks/useJobStarter';
import { usePalette } from '@/hooks/usePalette';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable, subjectsOf } from '@/lang';
import type { ScreenWords } from '@/lang/screens';
import { deleteJob, isClearable, pinJob } from '@/store';
import { space } from '@/theme';
import type { Job } from '@/types';
import { SwipeToDelete } from './SwipeToDelete';

function dayOf(time: number, t: ScreenWords) {
  const then = new Date(time);
  const now = new Date();
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (then.toDateString() === now.toDateString()) return t.jobs.today;
  if (then.toDateString() === yesterday.toDateString()) return t.jobs.yesterday;
  return then.getFullYear() === now.getFullYear()
    ? t.format.dayAndMonth(time)
    : t.format.date(time);
}

/** Every card's folder is named DCIM, so the drives are what tells two jobs apart. */
const drivesOf = (job: Job) =>
  subjectsOf(job)
    .flatMap(({ location }) => (location ? [printable(location)] : []))
    .join(' · ');

export const JobRow = memo(function JobRow({ job }: { job: Job }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const { card } = usePalette();
  const [menuOpen, setMenuOpen] = useState(false);
  // With a mouse, a swipe ends in a click.
  const swiped = useRef(false);

  const running = job.state === 'running';
  const paused = job.state === 'paused';
  const title = titleOf(job, t);
  const drives = drivesOf(job);
  const when = `${t.type[job.type]} · ${dayOf(job.createdAt, t)}, ${t.format.time(job.createdAt)}`;
  const outcome =
    paused && job.fraction !== null
      ? t.jobs.pausedAt(t.format.percent(job.fraction))
      : t.headline(job);
  const pin = {
    icon: job.pinned ? 'star' : 'star-outline',
    label: job.pinned ? t.jobs.unpin : t.jobs.pin,
    onPress: () => dispatch(pinJob(job.id, !job.pinned))
  } as const;
  const remove = {
    icon: 'trash-outline',
    tone: 'differ',
    label: t.jobs.delete,
    onPress: () => dispatch(deleteJob(job.id))
  } as const;

  return (
    <>
      <SwipeToDelete
        name={title}
        enabled={!running}
        inOneSwipe={isClearable(job)}
        onDelete={remove.onPress}
        onSwiped={value => (swiped.current = value)}
      >
        <View style={[styles.card, { backgroundColor: card }]}>
          <Touch
            aria-label={`${title}, ${when}, ${outcome}`}
            accessibilityActions={running ? [] : [{ name: 'delete', label: remove.label }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && remove.onPress()
            }
            onPress={() => swiped.current || openJob(job.id)}
            onLongPress={() => setMenuOpen(true)}
            style={[layout.line, styles.summary]}
          >
            <Icon name={jobIcons[job.type]} tone="primary" />
            <View style={styles.words}>
              <Text variant="value">{title}</Text>
              {drives !== '' && <Name variant="caption" tone="quiet" name={drives} />}
              <Text variant="caption" tone="quiet">
                {when}
              </Text>
              {(running || paused) && (
                <View style={styles.progress}>
                  <ProgressBar fraction={job.fraction} label={t.progress.label} />
                </View>
              )}
              <Text variant="control" tone={jobStyle(job).tone}>
                {outcome}
              </Text>
            </View>
          </Touch>
          <IconButton
            {...pin}
            label={`${pin.label} ${title}`}
            tone={job.pinned ? 'star' : 'quiet'}
            bare
          />
        </View>
      </SwipeToDelete>
      {menuOpen && (
        <Sheet
          title={title}
          options={running ? [pin] : [pin, remove]}
          onDismiss={() => setMenuOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingRight: space.xs },
  summary: { flex: 1, gap: space.m, paddingLeft: space.l, paddingVertical: space.m },
  words: { flex: 1, gap: 2 },
  progress: { paddingVertical: space.xs }
});
