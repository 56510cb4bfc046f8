import { router, type Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '@/components/Button';
import { Dialog } from '@/components/Overlay';
import { isUnderWay } from '@/engine';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { cancelJob, checkReachable, pauseJob, resumeJob, selectStopping } from '@/store';
import { space } from '@/theme';
import type { Job } from '@/types';

const PROBE_MS = 1500;

type Choice = Action & { disabled?: boolean };

export function ButtonPair({ other, main }: { other: Choice; main: Choice }) {
  return (
    <View style={styles.pair}>
      <Button {...other} look="plain" style={styles.half} />
      <Button {...main} style={styles.half} />
    </View>
  );
}

/** Whether a job's storage is still missing. No event says that a drive is back, so this asks. */
function useStorageMissing(job: Job) {
  const dispatch = useAppDispatch();
  const lost = job.failure?.kind === 'storageGone';
  const [backFor, setBackFor] = useState<Job | null>(null);
  useEffect(() => {
    if (!lost) return;
    const probe = async () => setBackFor((await dispatch(checkReachable(job))) ? job : null);
    void probe();
    const timer = setInterval(probe, PROBE_MS);
    return () => clearInterval(timer);
  }, [dispatch, job, lost]);
  return lost && backFor !== job;
}

/** Pause, Resume and Cancel, for a job that is not finished. */
export function JobControls({ job }: { job: Job }) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const stopping = useAppSelector(state => selectStopping(state, job));
  const missing = useStorageMissing(job);
  const [asking, setAsking] = useState(false);

  const pause: Choice = {
    label: t.action.pause,
    icon: 'pause',
    disabled: stopping !== null,
    onPress: () => dispatch(pauseJob(job.id))
  };
  const resume: Choice = {
    ...(missing ? { label: t.job.pickAgain } : { label: t.action.resume, icon: 'play' }),
    disabled: stopping !== null,
    onPress: () => dispatch(resumeJob(job.id))
  };
  function cancel() {
    setAsking(false);
    void dispatch(cancelJob(job.id));
  }

  return (
    <>
      <ButtonPair
        other={{
          label: t.action.cancel,
          disabled: stopping === 'cancel',
          onPress: () => setAsking(true)
        }}
        main={isUnderWay(job) ? pause : resume}
      />
      {asking && (
        <Dialog
          title={t.job.cancelQuestion}
          body={t.job.cancelEffect}
          actions={[{ label: t.job.confirmCancel, onPress: cancel }]}
          destructive
          dismissLabel={t.job.keep}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The next step after a job that needs other picks. */
export function StartAgain({ at, prepare }: { at: Href; prepare?(): void }) {
  const t = useWords();
  function startAgain() {
    prepare?.();
    router.dismissTo(at);
  }
  return <Button label={t.job.startAgain} onPress={startAgain} />;
}

const styles = StyleSheet.create({
  // With large text, the two go one above the other.
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  half: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' }
});
