import { runInTerminal } from './host';
import {
  filtersFrom,
  withFilterOptions,
  withReportOptions,
  type FilterOptions,
  type ReportOptions
} from './options';
import { fileDestination, refuseUnlessWhole } from './outputs';
import { folderAt, sideAt } from './paths';
import { printReport, statusOf } from './report';
import type { Subcommand } from './subcommand';
import { suggestOption } from './suggest';
import { warn } from './terminal';

interface Options extends FilterOptions, ReportOptions {
  save?: string;
  force?: boolean;
  sameDrive?: boolean;
}

/** For new objects, and for what does not grow with the original. */
const RESERVED_HEAP_BYTES = 120e6;

async function freeHeap(): Promise<number> {
  // Loaded here, since it would add to the start of every command.
  const { getHeapStatistics } = await import('node:v8');
  return getHeapStatistics().heap_size_limit - RESERVED_HEAP_BYTES;
}

export const checkBackupCommand: Subcommand<Options> = {
  takes: 'an original and at least one backup',

  declare: program =>
    withReportOptions(withFilterOptions(program.command('check-backup <original> <backup...>')))
      .description('Look for every file of a card in its backups, under any name')
      .option('--all', 'List where each copy is')
      .option('--save <manifest>', 'Write the original’s manifest too')
      .option('--force', 'Replace that file if it exists')
      .option('--same-drive', 'Count a backup that is on the original’s drive'),

  async run([originalPath, ...backupPaths], options, threads) {
    const [original, backups] = [sideAt(originalPath), backupPaths.map(folderAt)];
    const destination =
      options.save === undefined ? undefined : fileDestination(options.save, options);
    const job = await runInTerminal(
      {
        type: 'backup',
        original,
        backups,
        acceptSameDrive: options.sameDrive ?? false,
        output: destination?.file ?? null,
        lineEnding: 'LF',
        ...filtersFrom(options)
      },
      threads,
      { ...options, destination, memoryBytes: await freeHeap() }
    );
    if (job.failure?.kind === 'tooManyOriginals')
      warn('NODE_OPTIONS=--max-old-space-size=<MB> gives a check more memory.');
    await printReport(job, options);
    if (destination) refuseUnlessWhole(job, destination);
    const wouldPass = statusOf({ ...job, acceptSameDrive: true }) !== statusOf(job);
    if (wouldPass && !options.json) warn('--same-drive accepts a copy on the original’s drive.');
    if (!options.json) job.notices.forEach(suggestOption);
    return statusOf(job);
  }
};
