import { outputOf, ownsOutput, protectBase, withHostNotices } from '@/engine';
import type { HostNotice, Job } from '@/types';
import { lacksMediaLocation, MEDIA_LOCATION_DENIED } from '../queue/mediaLocation';
import { selectRunningJob } from '../state/selectors';
import { sessionChanged } from '../state/session';
import { agrees, ask } from './prompts';
import type { Step } from './thunk';

/** Resolves with the notices that the user's answer calls for. */
const askForMediaLocation =
  (job: Job): Step<HostNotice[]> =>
  async (dispatch, _, { platform: { permissions } }) => {
    if (!(await lacksMediaLocation(job, permissions))) return [];
    let answer = await dispatch(ask({ kind: 'mediaLocation' }));
    while (answer === 'yes') {
      if (await permissions.requestMediaLocation()) return [];
      answer = await dispatch(ask({ kind: 'mediaLocationRefused' }));
    }
    return answer === 'anyway' ? [MEDIA_LOCATION_DENIED] : null;
  };

/** Asks what must be asked before a job starts or resumes, queues it, and resolves with its id. */
export const submitJob =
  (job: Job): Step<string> =>
  async (dispatch, getState, { platform, pages, queue }) => {
    const { storage } = platform;
    const output = outputOf(job);
    if (output) await protectBase(output, storage);
    const overwrites = output !== null && !(await ownsOutput(output, { storage, pages }));
    if (
      overwrites &&
      !(await dispatch(agrees({ kind: 'overwrite', name: output.file.displayName })))
    )
      return null;
    if (selectRunningJob(getState()) && !(await dispatch(agrees({ kind: 'queue' })))) return null;
    const notices = await dispatch(askForMediaLocation(job));
    if (!notices) return null;
    const notifies = await platform.permissions.requestNotifications().catch(() => false);
    dispatch(sessionChanged({ notificationsDenied: !notifies }));
    queue.submit(withHostNotices(job, [...notices, ...platform.notices]), overwrites);
    return job.id;
  };
