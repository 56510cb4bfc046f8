import type { ScreenWords } from '@/lang/screens';
import type { Activity, Job } from '@/types';
import { useAppSelector } from './useStore';
import { useWords } from './useWords';

export const NO_VALUE = '–';

function outlookOf(activity: Activity | null, { progress }: ScreenWords) {
  if (activity?.phase !== 'reading' || activity.secondsLeft === null) {
    return progress.phase[activity?.phase ?? 'preparing'];
  }
  if (activity.secondsLeft < 60) return progress.secondsLeft;
  const minutes = Math.round(activity.secondsLeft / 60);
  const hours = Math.floor(minutes / 60);
  return progress.timeLeft(hours > 0 ? `${hours} h ${minutes % 60} min` : `${minutes} min`);
}

/** How far an unfinished job is and how fast it goes, in words. */
export function usePace(job: Job) {
  const t = useWords();
  const { format, progress } = t;
  const running = job.state === 'running';
  const activity = useAppSelector(state => (running ? state.session.activity : null));
  const pausing = useAppSelector(state => running && state.session.stopping === 'pause');
  const { filesDone, bytesDone, bytesTotal } = job;
  const found = job.filesTotal ?? activity?.filesFound;
  const speed = activity?.bytesPerSecond;
  return {
    percent: format.percent(job.fraction ?? 0),
    outlook: pausing ? t.job.pausing : running ? outlookOf(activity, t) : '',
    currentPath: activity?.currentPath,
    files: found
      ? progress.of(format.number(filesDone), format.number(found))
      : format.number(filesDone),
    read: bytesTotal
      ? progress.of(format.bytesIn(bytesDone, bytesTotal), format.bytes(bytesTotal))
      : format.bytes(bytesDone),
    speed: speed ? format.speed(speed) : null
  };
}
