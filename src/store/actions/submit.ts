import {
  describePick,
  hasNotice,
  outputContent,
  outputOf,
  picksOf,
  protectBase,
  readsFolder,
  withHostNotices
} from '@/engine';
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

/** Resolves with the job as it is once the user has agreed to lose what its output holds. */
const askToOverwrite =
  (job: Job): Step<Job> =>
  async (dispatch, _, { storage, pages }) => {
    const output = outputOf(job);
    if (!output) return job;
    await protectBase(output, storage);
    if ((await outputContent(output, storage, pages)) !== 'other') return job;
    const { size, modified } = await describePick(storage, output.file);
    const agreed = await dispatch(agrees({ kind: 'overwrite', name: output.file.displayName }));
    return agreed ? { ...job, replaces: { size, modified } } : null;
  };

/** Where the host cannot rule out that two sides are one, only the user can. */
const askAboutPlaces =
  (job: Job): Step<HostNotice[]> =>
  async (dispatch, _, { storage }) => {
    const [left, right] = picksOf(job).filter(({ side }) => side);
    if (!right || left.kind !== right.kind || hasNotice(job.hostNotices, 'saidDifferentPlaces'))
      return [];
    // The job itself names the cause if a side is out of reach.
    if ((await storage.same(left.ref.uri, right.ref.uri).catch(() => false)) !== null) return [];
    const names = [left, right].map(({ ref }) => ref.displayName);
    return (await dispatch(agrees({ kind: 'differentPlaces', names })))
      ? [{ kind: 'saidDifferentPlaces' }]
      : null;
  };

/** Asks what must be asked before a job starts or resumes, queues it, and resolves with its id. */
export const submitJob =
  (job: Job): Step<string> =>
  async (dispatch, getState, { platform, queue }) => {
    const agreed = await dispatch(askToOverwrite(job));
    const places = agreed && (await dispatch(askAboutPlaces(job)));
    if (!agreed || !places) return null;
    if (selectRunningJob(getState()) && !(await dispatch(agrees({ kind: 'queue' })))) return null;
    const access = await dispatch(askForMediaLocation(job));
    if (!access) return null;
    const notifies = await platform.permissions.requestNotifications().catch(() => false);
    dispatch(sessionChanged({ notificationsDenied: !notifies }));
    const caveats = readsFolder(job) ? platform.notices : [];
    queue.submit(withHostNotices(agreed, [...access, ...places, ...caveats]));
    return job.id;
  };
