import type { Result } from '@/types';
import { allSettled } from '../../core/allSettled';
import { Stopped, type JobControl } from '../../core/control';
import type { Host } from '../../core/ports';
import type { Snapshot } from '../../job/attempt';
import type { Pass } from '../../pipeline/pass';
import type { Companion } from '../../pipeline/pipeline';
import { CopySearch, type KnownCopy } from '../../search/copySearch';
import { LocationCheck } from '../../search/locationCheck';
import type { Originals } from '../../search/originals';
import { isCopy, isLookedFor, type CopyLog, type CopySource } from './copyLog';
import { copiesChanged, type Backup } from './folders';
import type { Original } from './original';

export interface BackupSearch extends CopySource {
  backup: Backup;
  search: CopySearch;
}

export function searchIn(
  backup: Backup,
  remembered: Map<string, KnownCopy>,
  {
    files,
    log,
    takenDevices
  }: { files: Originals; log: CopyLog; takenDevices: Set<string | undefined> },
  host: Host,
  control: JobControl
): BackupSearch {
  const locations = new LocationCheck(backup.root, files, takenDevices);
  const folder = { root: backup.root, source: backup.list(), remembered, locations };
  const search = new CopySearch(folder, files, host.hasher, control, hash => log.found(hash));
  // Until the search has come to them, so that a second pause loses nothing of the first attempt.
  const unconfirmed = new Map([...remembered.values()].map(({ hash, ...copy }) => [hash, copy]));
  return {
    backup,
    search,
    copyOf: ({ leftHash, path }, final) =>
      search.found.get(leftHash) ??
      (final ? search.reasonFor(path) : (unconfirmed.get(leftHash) ?? null))
  };
}

/** Searches every backup while the pass reads the original. */
export class BackupSearches implements Companion {
  constructor(
    private readonly original: Original,
    private readonly searches: BackupSearch[],
    private readonly log: CopyLog,
    private readonly control: JobControl
  ) {}

  async run(pass: Pass): Promise<void> {
    const readers = [
      this.original.files.folder?.reader,
      ...this.searches.map(({ search }) => search.reader)
    ];
    const stopAll = (error?: unknown) => readers.forEach(reader => reader?.stop(error));
    const failAll = (error: unknown) => {
      if (!(error instanceof Stopped)) {
        pass.fail(error);
        stopAll(error);
      }
      throw error;
    };
    const originalRead = pass.run();
    const work = [originalRead, ...this.searches.map(({ search }) => search.run(originalRead))];
    try {
      await this.control.unlessCancelled(allSettled(work.map(each => each.catch(failAll))));
    } finally {
      stopAll();
      // After a cancel, the pass still logs what is ready.
      await originalRead.catch(() => {});
    }
  }

  publish(pass: Pass): void {
    this.log.publish(pass.log);
  }

  extend(snapshot: Snapshot): Snapshot {
    const searches = this.searches.map(({ search }) => search);
    const bytesRead = searches.reduce((sum, { reader }) => sum + reader.bytesRead, 0);
    const { progress } = snapshot;
    const bytesDone = progress.bytesDone + bytesRead;
    const copyBytes = this.original.files.bytes * searches.length;
    const searchedPath = searches.map(({ reader }) => reader.currentPath).find(Boolean);
    return {
      ...snapshot,
      currentPath: (progress.fraction === 1 && searchedPath) || snapshot.currentPath,
      bytesRead: snapshot.bytesRead + bytesRead,
      progress: {
        ...progress,
        bytesDone,
        bytesTotal:
          progress.bytesTotal === null || copyBytes === 0
            ? null
            : Math.max(bytesDone, progress.bytesTotal + copyBytes),
        fraction:
          progress.fraction === null
            ? null
            : Math.min(progress.fraction || 0, ...searches.map(search => search.fraction))
      }
    };
  }

  async hasChanged(): Promise<boolean> {
    const changes = this.searches.map(({ backup, copyOf }) => {
      const copiesIn = (page: Result[]) =>
        page.filter(isLookedFor).map(result => copyOf(result, true));
      return copiesChanged(
        backup,
        this.log.pages,
        page => copiesIn(page).filter(isCopy),
        this.control
      );
    });
    return (await Promise.all([this.original.hasChanged(), ...changes])).includes(true);
  }
}
