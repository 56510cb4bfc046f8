import type { LogRef, UpdateJob } from '@/types';
import { ChangeTally } from '../../changes/accept';
import type { JobControl } from '../../core/control';
import type { Host } from '../../core/ports';
import { snapshotBeforeWork, type Work } from '../../job/attempt';
import { wholePage } from '../../log/read';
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
      const log = { ...sorted, id: nextLog(job.log).id };
      const writer = new LogWriter(pages, log.id);
      const tally = new Tally();
      const changes = new ChangeTally(job.accept);
      for (let page = 0; page < log.pages; page++) {
        const results = await wholePage(pages, sorted, page);
        for (const result of results) tally.add(result, page);
        writer.replace(
          page,
          results.map(result => changes.settle(result, page))
        );
        await writer.keepPace();
        await control.proceed();
      }
      const { cursor, counts, total } = tally;
      const done = {
        cursor,
        counts,
        filesDone: total,
        filesTotal: total,
        fraction: 1,
        log,
        changes: changes.changes
      };
      snapshot = { ...snapshot, phase: 'finishing', progress: { ...snapshot.progress, ...done } };
    },
    publish() {},
    snapshot: () => snapshot
  };
}
