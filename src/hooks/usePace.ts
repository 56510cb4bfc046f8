import type { ScreenWords } from '@/lang/screens';
import { selectStopping } from '@/store';
import type { Activity, Job } from '@/types';
import { useAppSelector } from './useStore';
import { useWords } from './useWords';

export const NO_VALUE = '–';

function outlookOf(job: Job, activity: Activity | null, { progress }: ScreenWords) {
  if (activity?.phase !== 'reading') return progress.phase[activity?.phase ?? 'preparing'];
  if (job.fraction === null) return progress.counting;
  if (activity.secondsLeft === null) return progress.phase.reading;
  if (activity.secondsLeft < 60) return progress.secondsLeft;
  const minutes = Math.round(activity.secondsLeft / 60);
  const hours = Math.floor(minutes / 60);
  return progress.timeLeft(hours > 0 ? `${hours} h ${minutes % 60} min` : `${minutes} min`);
}

/** How far an unfinished job is and how fast it goes, in words. A total is given only once known. */
export function usePace(job: Job) {
  const t = useWords();
  const { format, progress } = t;
  const running = job.state === 'running';
  const activity = useAppSelector(state => (running ? state.session.activity : null));
  const pausing = useAppSelector(state => selectStopping(state, job) === 'pause');
  const { fraction, filesDone, filesTotal, bytesDone, bytesTotal } = job;
  const speed = activity?.bytesPerSecond;
  return {
    percent: fraction === null ? null : format.percent(fraction),
    outlook: pausing ? t.job.pausing : running ? outlookOf(job, activity, t) : '',
    currentPath: activity?.currentPath,
    files:
      filesTotal === null
        ? progress.soFar(format.number(filesDone))
        : progress.of(format.number(filesDone), format.number(filesTotal)),
    read: bytesTotal
      ? progress.of(format.bytesIn(bytesDone, bytesTotal), format.bytes(bytesTotal))
      : format.bytes(bytesDone),
    speed: speed ? format.speed(speed) : null
  };
}
