import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useWords } from './useWords';

const startOfDay = (time: number) => new Date(time).setHours(0, 0, 0, 0);
const startOfToday = () => startOfDay(Date.now());

function watchClock(changed: () => void) {
  const timer = setInterval(changed, 60_000);
  // Timers stop in the background.
  const listener = AppState.addEventListener('change', changed);
  return () => {
    clearInterval(timer);
    listener.remove();
  };
}

const watchNothing = () => () => {};

/** "Today, 14:02" or "2 Jan, 18:40", kept true as the days pass. */
export function useWhen(time: number) {
  const { jobs, format } = useWords();
  const today = useSyncExternalStore(useIsFocused() ? watchClock : watchNothing, startOfToday);

  function day() {
    if (startOfDay(time) === today) return jobs.today;
    if (startOfDay(time) === startOfDay(today - 1)) return jobs.yesterday;
    const thisYear = new Date(time).getFullYear() === new Date(today).getFullYear();
    return thisYear ? format.dayAndMonth(time) : format.date(time);
  }
  return `${day()}, ${format.time(time)}`;
}
