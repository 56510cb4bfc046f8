import { readsFiles } from '@/engine';
import type { HostNotice, Job } from '@/types';
import type { Permissions } from '../ports';

export const MEDIA_LOCATION_DENIED: HostNotice = { kind: 'mediaLocationDenied' };

/** Two manifests involve no photo, and a user who went on without the permission is not asked twice. */
export async function lacksMediaLocation(job: Job, permissions: Permissions): Promise<boolean> {
  if (!readsFiles(job) || job.hostNotices.some(({ kind }) => kind === MEDIA_LOCATION_DENIED.kind))
    return false;
  return !(await permissions.hasMediaLocation().catch(() => false));
}
