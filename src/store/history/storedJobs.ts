import pLimit from 'p-limit';
import { logsOf, splitLogId } from '@/engine';
import type { HostNotice, Job } from '@/types';
import type { KeyValueStore } from '../ports';
import type { JobsById } from '../state/jobs';
import { decodeJob } from './jobFormat';
import { JOB_PREFIX, jobKey } from './keys';
import type { StoredPages } from './storedPages';

function parseJob(key: string, text: string | null, hostNotices: HostNotice[]): Job | null {
  try {
    const job = decodeJob(text ?? '', hostNotices);
    if (jobKey(job.id) === key) return job;
  } catch {
    // Reported below, like a record under another job's key.
  }
  console.warn(`${key} is damaged, and is left as it is`);
  return null;
}

/**
 * Job records on the key-value store, a job a row: Android cannot read a row over 2 MB, and a
 * running job should not rewrite a thousand others. Only rows that were read are ever removed.
 */
export class StoredJobs {
  private readonly stored = new Map<string, Job>();
  /** The ids of records that cannot be read. They and their pages stay until the user deletes them. */
  readonly damaged = new Set<string>();
  private readonly oneAtATime = pLimit(1);
  private sweepDue = true;

  constructor(
    private readonly rows: KeyValueStore,
    private readonly pages: StoredPages,
    private readonly liveJobs: () => Job[]
  ) {}

  async load(hostNotices: HostNotice[]): Promise<JobsById> {
    const keys = (await this.rows.getAllKeys()).filter(key => key.startsWith(JOB_PREFIX));
    for (const [key, text] of keys.length > 0 ? await this.rows.multiGet(keys) : []) {
      const job = parseJob(key, text, hostNotices);
      if (job) this.stored.set(job.id, job);
      else this.damaged.add(key.slice(JOB_PREFIX.length));
    }
    return Object.fromEntries(this.stored);
  }

  /** Stores what differs from the stored rows, so each call also retries what failed before. */
  save(jobs: JobsById): Promise<void> {
    return this.oneAtATime(async () => {
      // Removing comes first, since it makes the room that a full store needs.
      await this.removeDeleted(jobs);
      await this.sweep();
      await this.writeChanged(jobs);
      await this.sweep();
    });
  }

  sweepNow(): Promise<void> {
    return this.oneAtATime(() => {
      this.sweepDue = true;
      return this.sweep();
    });
  }

  async removeDamaged(id: string): Promise<void> {
    if (!this.damaged.has(id)) return;
    await this.rows.multiRemove([jobKey(id)]);
    this.damaged.delete(id);
    await this.sweepNow();
  }

  private async removeDeleted(jobs: JobsById): Promise<void> {
    const deleted = [...this.stored.keys()].filter(id => !jobs[id]);
    if (deleted.length === 0) return;
    await this.rows.multiRemove(deleted.map(jobKey));
    for (const id of deleted) this.stored.delete(id);
    this.sweepDue = true;
  }

  private async writeChanged(jobs: JobsById): Promise<void> {
    const changed = Object.values(jobs).filter(job => job !== this.stored.get(job.id));
    const covered = [];
    // A job's pages are stored before the cursor and counts that cover them.
    for (const job of changed) if ((await this.flushLogs(job)) === 0) covered.push(job);
    if (covered.length > 0) {
      await this.rows.multiSet(covered.map(job => [jobKey(job.id), JSON.stringify(job)]));
    }
    for (const job of covered) this.stored.set(job.id, job);
    this.sweepDue ||= covered.some(
      job => job.state !== 'running' && splitLogId(job.log.id).attempt > 1
    );
    if (covered.length < changed.length)
      throw new Error('A job is waiting for its results to be stored');
  }

  private async flushLogs(job: Job): Promise<number> {
    let unstored = 0;
    for (const log of logsOf(job)) unstored += await this.pages.flush(log.id);
    return unstored;
  }

  /** Frees the pages of deleted jobs, and of attempts that a later attempt has overtaken. */
  private async sweep(): Promise<void> {
    if (!this.sweepDue) return;
    const needed = () =>
      [...this.stored.values(), ...this.liveJobs()].flatMap(logsOf).map(log => log.id);
    await this.pages.remove(() => {
      const logIds = new Set(needed());
      const liveIds = new Set(this.liveJobs().map(job => job.id));
      return logId => {
        if (logIds.has(logId)) return false;
        const { jobId, attempt } = splitLogId(logId);
        const job = this.stored.get(jobId);
        if (!job) return !liveIds.has(jobId) && !this.damaged.has(jobId);
        return attempt < splitLogId(job.log.id).attempt;
      };
    });
    this.sweepDue = false;
  }
}
