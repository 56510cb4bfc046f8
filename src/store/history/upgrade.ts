import { isRecent, outputOf, readsFolder } from '@/engine';
import type { HostNotice, Job, OutputState } from '@/types';

/** A record of version 1.0. It has this flag, and lacks the fields that `upgrade` fills in. */
export type FirstJob = Job & { mediaLocationDenied: boolean };

function outputStateOf(job: Job): OutputState {
  if (!outputOf(job)) return 'untouched';
  if (job.state === 'completed') return 'whole';
  if (job.state === 'cancelled') return 'partial';
  // That version's final write had no mark.
  return job.fraction === 1 ? 'unmarked' : 'marked';
}

export function upgrade({ mediaLocationDenied, ...fields }: FirstJob, caveats: HostNotice[]): Job {
  const old = { ...fields, readings: {}, manifests: {} };
  const { hashesFrom: time, createdAt } = old;
  // That version's search for moved files passed over those that differ.
  const notices = old.notices.map(notice =>
    notice.kind === 'moved'
      ? { ...notice, unchecked: notice.unchecked + old.counts.differ }
      : notice
  );
  if (time !== null)
    notices.push({ kind: isRecent(time, createdAt) ? 'hashesReused' : 'oldHashesReused', time });
  const hostNotices = readsFolder(old) ? [...caveats] : [];
  if (mediaLocationDenied) hostNotices.unshift({ kind: 'mediaLocationDenied' });
  return {
    ...old,
    notices,
    hostNotices,
    outputState: outputStateOf(old),
    replaces: null,
    followUp: null,
    label: null
  };
}
