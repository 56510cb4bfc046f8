import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'react-redux';
import { jobStyle } from '@/components/statusStyles';
import { openJob } from '@/hooks/useJobStarter';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  requestedJobOpened,
  selectJob,
  selectReady,
  selectRunningJob,
  type RootState
} from '@/store';
import { Opening } from './FallbackScreens';
import { Prompts } from './Prompts';

function useVerdictHaptic() {
  const store = useStore<RootState>();
  useEffect(() => {
    let runningId: string | null = null;
    return store.subscribe(() => {
      const job = selectJob(store.getState(), runningId);
      runningId = selectRunningJob(store.getState())?.id ?? null;
      if (job?.state !== 'completed' && job?.state !== 'failed') return;
      const { Success, Warning } = NotificationFeedbackType;
      void notificationAsync(jobStyle(job).tone === 'primary' ? Success : Warning);
    });
  }, [store]);
}

function useNotificationTaps() {
  const dispatch = useAppDispatch();
  const id = useAppSelector(state => state.session.requestedJobId);
  useEffect(() => {
    if (id === null) return;
    dispatch(requestedJobOpened());
    openJob(id);
  }, [dispatch, id]);
}

function Screens() {
  useVerdictHaptic();
  useNotificationTaps();
  return (
    <GestureHandlerRootView>
      <Stack screenOptions={{ headerShown: false }} />
      <Prompts />
    </GestureHandlerRootView>
  );
}

export const Shell = () => (useAppSelector(selectReady) ? <Screens /> : <Opening />);
