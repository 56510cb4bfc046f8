import { hashCounts, hasNotice, isGone, JobError, wholeLog } from '@/engine';
import { words } from '@/lang';
import type { HashJob } from '@/types';
import { pages, runInTerminal } from './host';
import { CRLF_OPTION, filtersFrom, withFilterOptions, type FilterOptions } from './options';
import { fileDestination, refuseUnlessWhole, STANDARD_DESTINATION } from './outputs';
import { folderAt, inspect, manifestAt } from './paths';
import type { Subcommand } from './subcommand';
import { EXIT, Refusal, warn } from './terminal';

interface Options extends FilterOptions {
  output?: string;
  extend?: string;
  force?: boolean;
  crlf?: boolean;
}

async function warnOfResults(job: HashJob): Promise<void> {
  const { skipped, gone, suspect } = hashCounts(job);
  if (skipped + gone + suspect > 0) {
    for await (const results of wholeLog(pages, job.log)) {
      for (const result of results) {
        const { path, note, change } = result;
        if (note?.kind === 'failed') warn(`skipped ${path}: ${words.en.cause[note.cause]}`);
        if (isGone(result)) warn(`gone, but kept in the manifest: ${path}`);
        if (change?.kind === 'suspect') warn(`suspect, and keeps its old checksum: ${path}`);
      }
    }
  }
  for (const notice of job.notices) warn(words.en.notice(notice));
}

export const hashCommand: Subcommand<Options> = {
  takes: 'one folder',

  declare: program =>
    withFilterOptions(program.command('hash <folder>'))
      .description('Write a SHA-256 manifest of a folder')
      .option('-o, --output <file>', 'Write to a file instead of standard output')
      .option('--force', 'Replace that file if it exists')
      .option(...CRLF_OPTION)
      .option('--extend <manifest>', 'Carry over its lines, and hash only the files that it lacks'),

  async run([path], options, threads) {
    const { output = '-', extend, force, crlf, hidden, ignoreSystem } = options;
    if (inspect(path).isFile())
      throw new Refusal(`${path}: not a folder. For one file, use samesum check-file.`);
    const source = folderAt(path);
    const base = extend === undefined ? null : manifestAt(extend);
    const destination =
      output === '-'
        ? STANDARD_DESTINATION
        : fileDestination(output, { force, base, keepsPartial: true });
    const job = await runInTerminal(
      {
        type: 'hash',
        source,
        output: destination.file,
        base,
        lineEnding: crlf ? 'CRLF' : 'LF',
        ...filtersFrom(options)
      },
      threads,
      { cached: true, hashesAll: !base && hidden && !ignoreSystem, destination }
    );
    if (job.failure) throw new JobError(job.failure);

    await warnOfResults(job);
    refuseUnlessWhole(job, destination);
    const { skipped, gone, suspect } = hashCounts(job);
    if (skipped > 0)
      throw new Refusal(`the manifest is incomplete: ${words.en.verdict.skipped(skipped)}.`);
    if (hasNotice(job.notices, 'keptChanging')) return EXIT.error;
    return gone + suspect > 0 ? EXIT.differences : EXIT.clean;
  }
};
