import type { LogRef, UpdateJob } from '@/types';
import { ChangeTally } from '../../changes/accept';
import type { JobControl } from '../../core/control';
import type { Host } from '../../core/ports';
import { snapshotBeforeWork, type Work } from '../../job/attempt';
import { wholeLog } from '../../log/read';
import { nextLog } from '../../log/ref';
import { LogWriter } from '../../log/write';
import { Tally } from '../../pipeline/tally';

/** Copies the log of changes that another job sorted, with what the user has accepted since. */
export function writeChanges(
  job: UpdateJob,
  sorted: LogRef,
  { pages }: Host,
  control: JobControl
): Work {
  let snapshot = snapshotBeforeWork(job);
  return {
    async run() {
      control.finishing = true;
      const log = new LogWriter(pages, nextLog(job.log).id, CHANGES_PER_PAGE);
      const tally = new Tally();
      const changes = new ChangeTally(job.accept);
      for await (const results of wholeLog(pages, sorted)) {
        for (const result of results) tally.add(result, log.append(changes.settle(result)));
        await log.keepPace();
        await control.proceed();
      }
      log.publish();
      const { cursor, counts, total } = tally;
      const done = {
        cursor,
        counts,
        filesDone: total,
        filesTotal: total,
        fraction: 1,
        log: log.ref,
        changes: changes.changes
      };
      snapshot = { ...snapshot, phase: 'finishing', progress: { ...snapshot.progress, ...done } };
    },
    publish() {},
    snapshot: () => snapshot
  };
}

/** Each result may name a second path, and a page must stay small. */
export const CHANGES_PER_PAGE = 250;
