import type { BackupJob, Basis, Copy, CopyResult, Result } from '@/types';
import type { JobControl } from '../../core/control';
import type { PageStore } from '../../core/ports';
import { readPage, wholeLog } from '../../log/read';
import { splitLogId } from '../../log/ref';
import type { LogWriter } from '../../log/write';
import { isEmptyFile } from '../../search/contentFilter';
import type { KnownCopy } from '../../search/copySearch';
import { truncatePath } from '../../util/paths';

export const isCopy = (result: CopyResult | undefined): result is Copy =>
  typeof result === 'object' && result !== null;

/** What one backup has of each file. */
export interface CopySource {
  /** `final` is false while the job runs, when a file without a copy is not yet missing. */
  copyOf(result: Result & { leftHash: string }, final: boolean): CopyResult;
}

export const isLookedFor = (result: Result): result is Result & { leftHash: string } =>
  result.status !== 'error' &&
  result.leftHash !== null &&
  !isEmptyFile(result.leftSize, result.leftHash);

/** Adds copies to the results in a log as they are found, so that a resumed job need not read them again. */
export class CopyLog {
  readonly pages: Result[][] = [];
  sources: CopySource[] = [];
  private readonly pageOfHash = new Map<string | null, number>();
  private readonly stale = new Set<number>();
  /** Written since they filled up, so the pass has not written over them. */
  private readonly stored = new Set<number>();

  logged(result: Result, page: number): void {
    (this.pages[page] ??= []).push(result);
    this.pageOfHash.set(result.leftHash, page);
    this.stale.add(page);
  }

  found(hash: string): void {
    const page = this.pageOfHash.get(hash);
    if (page !== undefined) this.stale.add(page);
  }

  publish(log: LogWriter): void {
    for (const page of this.stale) this.write(log, page, false);
    this.stale.clear();
  }

  async finish(log: LogWriter, control: JobControl): Promise<void> {
    this.stale.clear();
    for (let page = 0; page < this.pages.length; page++) {
      this.write(log, page, true);
      await log.keepPace();
      await control.proceed();
    }
  }

  private write(log: LogWriter, page: number, final: boolean): void {
    const results = this.pages[page];
    const found = results.map(result =>
      this.sources.map(source => (isLookedFor(result) ? source.copyOf(result, final) : null))
    );
    const unchanged = found.every((copies, at) =>
      copies.every((copy, backup) => copy === (results[at].copies?.[backup] ?? null))
    );
    if (unchanged && (this.stored.has(page) || !(final || results[0].copies))) return;
    if (page < this.pages.length - 1) this.stored.add(page);
    this.pages[page] = results.map((result, at) => {
      const copies = found[at];
      const missing = copies.some(copy => typeof copy === 'string');
      return missing ? { ...result, copies, noCopy: 'left' } : { ...result, copies };
    });
    log.replace(page, this.pages[page].map(withShortPaths));
  }
}

const isLong = (copy: CopyResult) => isCopy(copy) && truncatePath(copy.path) !== copy.path;

const withShortPaths = (result: Result): Result =>
  result.copies?.some(isLong)
    ? {
        ...result,
        copies: result.copies.map(copy =>
          isCopy(copy) ? { ...copy, path: truncatePath(copy.path) } : copy
        )
      }
    : result;

/** By backup, then by path: the copies that earlier attempts found. A damaged page costs only a second read. */
export async function rememberedCopies(
  job: BackupJob,
  pages: PageStore
): Promise<Map<string, KnownCopy>[]> {
  const remembered = job.backups.map(() => new Map<string, KnownCopy>());
  // Copies are logged by the position of their backup, which a restart may have changed.
  const own = [job.log, ...job.earlierLogs].filter(log => {
    const { jobId, attempt } = splitLogId(log.id);
    return jobId === job.id && attempt > (job.restart?.afterLog ?? 0);
  });
  for (const log of own.reverse()) {
    for (let page = 0; page < log.pages; page++) {
      for (const { leftHash: hash, copies } of (await readPage(pages, log, page)) ?? []) {
        copies?.forEach(
          (copy, at) => hash && isCopy(copy) && remembered[at]?.set(copy.path, { ...copy, hash })
        );
      }
    }
  }
  return remembered;
}

/** What an older check found in the backup at one position. */
export async function keptCopies(
  { log }: Basis,
  at: number,
  pages: PageStore
): Promise<CopySource> {
  const byPath = new Map<string, CopyResult | undefined>();
  for await (const results of wholeLog(pages, log))
    for (const { path, copies } of results) byPath.set(path, copies?.[at]);
  return { copyOf: ({ path }) => byPath.get(path) ?? 'absent' };
}
