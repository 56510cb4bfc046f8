import { router } from 'expo-router';
import type { AppThunk } from '@/store';
import { useAppDispatch } from './useStore';

export const openJob = (id: string) => router.navigate(`/job/${id}`);

/** Starts a job and shows it, unless the user backs out of a question on the way. */
export function useJobStarter(how: 'push' | 'replace') {
  const dispatch = useAppDispatch();
  return async (start: AppThunk<Promise<string | null>>) => {
    const id = await dispatch(start);
    if (id !== null) router[how](`/job/${id}`);
  };
}
