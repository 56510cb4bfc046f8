import pLimit from 'p-limit';
import { AppState } from 'react-native';
import type { JobService, JobStatus, ServiceEvent } from '@/store/ports';
import { native } from './native';
import * as progressNotification from './progressNotification';
import * as resultNotification from './resultNotification';
import { TimeLimit } from './timeLimit';

/**
 * Notifee makes four new pending intents an update, and some phones refuse an app that holds too
 * many. So a change in the running figures alone waits this long.
 */
const FIGURES_EVERY_MS = 10_000;

const oneAtATime = pLimit(1);
let handle: ((event: ServiceEvent) => Promise<void>) | undefined;

/** What the service's notification says, and since when. */
let shown: { status: JobStatus; at: number } | null = null;

const timeLimit = new TimeLimit(() => shown && askToPause(shown.status));

/** Runs each step after all earlier ones, whether or not those failed. */
const inOrder = (...steps: (() => Promise<void>)[]) =>
  oneAtATime(async () => {
    for (const step of steps) await step().catch(console.warn);
  });

/** Android may freeze the app once an event is handled, so this waits for the calls it caused. */
async function dispatch(event: ServiceEvent): Promise<void> {
  await handle?.(event).catch(console.warn);
  await inOrder();
}

const askToPause = ({ jobId }: JobStatus) => void dispatch({ jobId, action: 'timeLimit' });

function gist({ jobId, title, percent, actions }: JobStatus): string {
  return JSON.stringify([jobId, title, percent && Math.floor(percent), actions]);
}

async function showWorking(status: JobStatus): Promise<void> {
  const at = performance.now();
  if (shown && gist(shown.status) === gist(status) && at - shown.at < FIGURES_EVERY_MS) return;

  const starting = shown?.status.jobId !== status.jobId;
  if (starting) await native.keepAwake(true);
  try {
    await progressNotification.display(status);
  } catch (error) {
    // Android refuses to start a service from the background, and would freeze the job unseen.
    if (!shown && AppState.currentState !== 'active') {
      askToPause(status);
      await progressNotification.display({ ...status, working: false });
    }
    throw error;
  }
  shown = { status, at };
  timeLimit.start();
  if (starting)
    await Promise.all([
      progressNotification.removePaused(),
      resultNotification.withdraw(status.jobId)
    ]);
}

async function rest(): Promise<void> {
  shown = null;
  timeLimit.stop();
  await progressNotification.stopService().finally(() => native.keepAwake(false));
}

export const service: JobService = {
  show: status =>
    status.working
      ? inOrder(() => showWorking(status))
      : inOrder(() => progressNotification.display(status), rest),

  stop: () => inOrder(progressNotification.removePaused, rest),

  announce: message => inOrder(() => resultNotification.post(message)),

  listen(handler) {
    handle = handler;
    progressNotification.listen(dispatch);
    resultNotification.listen(dispatch);
  }
};
