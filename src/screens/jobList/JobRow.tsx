import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Name } from '@/components/Name';
import { Sheet } from '@/components/Overlay';
import { ProgressBar } from '@/components/ProgressBar';
import { jobIcons, jobStyle } from '@/components/statusStyles';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { outputOf } from '@/engine';
import { openJob } from '@/hooks/useJobStarter';
import { usePalette } from '@/hooks/usePalette';
import { useRoom } from '@/hooks/useRoom';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWhen } from '@/hooks/useWhen';
import { useWords } from '@/hooks/useWords';
import { subjectsOf } from '@/lang';
import { deleteJob, isClearable, pinJob, selectStopping } from '@/store';
import { space } from '@/theme';
import type { Job } from '@/types';
import { SwipeToDelete } from './SwipeToDelete';

/** Every card's folder is named DCIM, so the drives are what tells two jobs apart. */
const drivesOf = (job: Job) =>
  subjectsOf(job)
    .flatMap(({ location }) => (location ? [location] : []))
    .join(' · ');

export const JobRow = memo(function JobRow({ job }: { job: Job }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const { card } = usePalette();
  const { narrow } = useRoom();
  const stopping = useAppSelector(state => selectStopping(state, job));
  const [menuOpen, setMenuOpen] = useState(false);
  // With a mouse, a swipe ends in a click.
  const swiped = useRef(false);

  const running = job.state === 'running';
  const paused = job.state === 'paused';
  const title = t.name(job);
  const drives = drivesOf(job);
  const when = `${t.kindName(job)} · ${useWhen(job.createdAt)}`;
  const output = outputOf(job)?.file.displayName;
  const outcome =
    paused && !stopping && job.fraction !== null
      ? t.jobs.pausedAt(t.format.percent(job.fraction))
      : t.headline(job, stopping);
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
            {!narrow && <Icon name={jobIcons[job.type]} tone="primary" />}
            <View style={styles.words}>
              <Name variant="value" name={title} />
              {output !== undefined && output !== `${t.title(job)}.sha256` && (
                <Name variant="caption" tone="quiet" name={t.hashJob.to(output)} />
              )}
              {drives !== '' && <Name variant="caption" tone="quiet" name={drives} />}
              <Text variant="caption" tone="quiet">
                {when}
              </Text>
              {(running || paused) && (
                <View style={styles.progress}>
                  <ProgressBar fraction={job.fraction} busy={running} />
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
