import type { CompareJob } from '@/types';
import type { PageStore } from '../../core/ports';
import { readPage } from '../../log/read';
import { writtenHash } from '../../log/statuses';
import type { Pass } from '../../pipeline/pass';
import type { FinishedLog } from '../../review/finishedLog';
import { isFilteredOut } from '../../sides/filters';

/**
 * When the manifest of a Verify was written, if it still holds just what that job wrote. The job's
 * date says nothing about a manifest that has been replaced since.
 */
export async function provenDate(
  job: CompareJob,
  log: FinishedLog,
  { tally }: Pass,
  pages: PageStore
): Promise<number | null> {
  const { writtenBy } = job;
  if (!writtenBy || tally.counts.match < tally.total) return null;
  const compared = log.cursor();
  let lines = 0;
  for (let page = 0; page < writtenBy.log.pages; page++) {
    const written = (await readPage(pages, writtenBy.log, page))?.filter(
      line => writtenHash(line) && !isFilteredOut(line.path, job)
    );
    if (!written) return null;
    const results = await compared.find(written);
    if (written.some((line, at) => results[at]?.leftHash !== writtenHash(line))) return null;
    lines += written.length;
  }
  return lines === tally.total ? writtenBy.time : null;
}
