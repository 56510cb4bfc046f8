import type { BackupJob } from '@/types';
import type { JobControl } from '../../core/control';
import { JobError } from '../../core/errors';
import type { Host } from '../../core/ports';
import { FolderReader } from '../../search/folderReader';
import { Originals } from '../../search/originals';
import type { Entries, Entry, Source } from '../../sides/entry';
import { openSide, type OpenSide } from '../../sides/open';

export interface Original {
  /** For the pass, which reads these very entries. */
  side: OpenSide;
  files: Originals;
  /** Whether a folder that was not read in this job has changed since its basis was. */
  hasChanged(): Promise<boolean>;
}

/** What a check holds for one file and its copies, as measured on V8 and rounded up. */
const memoryFor = ({ path }: Entry, backups: number) =>
  1000 + 6 * path.length + backups * (500 + 4 * path.length);

export async function collectOriginals(
  batches: AsyncIterable<Entry[]>,
  files: Originals,
  { original, backups }: BackupJob,
  { memoryBytes = Infinity }: Host,
  control: JobControl
) {
  const listed: Entry[][] = [];
  let [limit, bytes] = [0, 0];
  for await (const entries of batches) {
    for (const entry of entries) {
      bytes += memoryFor(entry, backups.length);
      if (bytes > memoryBytes)
        throw new JobError({ kind: 'tooManyOriginals', name: original.ref.displayName, limit });
      limit++;
      files.add(entry);
    }
    listed.push(entries);
    await control.proceed();
  }
  return async function* (): Entries {
    yield* listed;
  };
}

export const outputsOf = ({ output, basis, restart }: BackupJob) =>
  ((basis ?? restart)?.outputs ?? []).concat(output ?? []);

/** Lists the original whole before anything is read, since the search needs all its sizes. */
export async function listOriginal(
  job: BackupJob,
  host: Host,
  control: JobControl
): Promise<Original> {
  const rules = {
    side: 'left',
    onlySide: true,
    prefix: '',
    filters: job,
    isBase: false,
    outputs: outputsOf(job)
  } as const;
  const side = await openSide(job.original, rules, host.storage, control);
  const { root, source } = side;
  const files = new Originals(
    root && { root, reader: new FolderReader(root, host.hasher, control) },
    control
  );
  const entries = await collectOriginals(source.entries(), files, job, host, control);
  source.release();
  const listed: Source = {
    ...source,
    entries,
    listAgain: () => source.entries(),
    algorithms: source.algorithms,
    notices: () => source.notices(),
    release: () => {}
  };
  return { side: { ...side, source: listed }, files, hasChanged: async () => false };
}
