import type { Amount, BackupFindings, BackupSummary, CopyResult, Result } from '@/types';
import { ReadingTally } from '../../job/readings';
import { notePage } from '../../log/ref';
import { extensionOf, nameOf, parentOf, sharedFolder, truncatePath } from '../../util/paths';
import { yieldToUi } from '../../util/yieldToUi';
import { isCopy, isLookedFor } from './copyLog';

const MAX_EXTENSIONS = 20;

const nothing = (): Amount => ({ files: 0, bytes: 0 });

function addTo(amount: Amount, size: number | null): void {
  amount.files++;
  amount.bytes = size === null || amount.bytes === null ? null : amount.bytes + size;
}

class BackupTally {
  private found = 0;
  private renamed = 0;
  private folder: string | undefined;
  private readonly missing = nothing();
  private readonly folders = new Set<string>();
  private readonly readings = new ReadingTally();

  add({ path, leftSize }: Result, copy: CopyResult): void {
    if (typeof copy === 'string') addTo(this.missing, leftSize);
    if (!isCopy(copy)) return;
    this.found++;
    if (nameOf(copy.path) !== nameOf(path)) this.renamed++;
    this.folders.add(parentOf(copy.path));
    this.folder = sharedFolder(this.folder, copy.path);
    this.readings.add(copy, copy.fromDrive);
  }

  get findings() {
    const { found, renamed, missing, folder = '', folders, readings } = this;
    return {
      found,
      renamed,
      missing,
      folder: truncatePath(folder),
      folders: folders.size,
      reading: readings.reading ?? null
    };
  }
}

export async function summarise(
  pages: Result[][],
  backups: Pick<BackupFindings, 'device' | 'place' | 'unreadable'>[]
): Promise<BackupSummary> {
  const summary = { original: nothing(), empty: 0, missing: nothing(), missingPages: [] };
  const tallies = backups.map(() => new BackupTally());
  const byExtension = new Map<string, Amount & { extension: string }>();
  for (const [page, results] of pages.entries()) {
    for (const result of results) {
      if (result.status === 'error') continue;
      const empty = !isLookedFor(result);
      addTo(summary.original, empty ? 0 : result.leftSize);
      if (empty) summary.empty++;
      result.copies?.forEach((copy, at) => tallies[at].add(result, copy));
      if (!result.noCopy) continue;
      notePage(summary.missingPages, page);
      const extension = extensionOf(result.path).slice(1, 17).toUpperCase();
      const group = byExtension.get(extension) ?? { extension, ...nothing() };
      byExtension.set(extension, group);
      for (const amount of [summary.missing, group]) addTo(amount, result.leftSize);
    }
    await yieldToUi();
  }
  const groups = [...byExtension.values()].sort(
    (a, b) => (b.bytes ?? 0) - (a.bytes ?? 0) || b.files - a.files
  );
  return {
    ...summary,
    missingByExtension: groups.slice(0, MAX_EXTENSIONS),
    backups: backups.map(({ device, place, unreadable }, at) => ({
      device,
      place,
      unreadable,
      ...tallies[at].findings
    }))
  };
}
