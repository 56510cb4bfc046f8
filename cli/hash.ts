import { randomUUID } from 'node:crypto';
import { hashCounts, hashStatusOf, JobError, newJob, wholeLog } from '@/engine';
import { words } from '@/lang';
import type { HashJob } from '@/types';
import { pages, runInTerminal } from './host';
import type { Threads } from './node/threads';
import { filtersFrom, withFilterOptions, type FilterOptions } from './options';
import { destinationAt, refuseUnlessWhole } from './outputs';
import { inspect, refTo } from './paths';
import type { Subcommand } from './subcommand';
import { EXIT, Refusal, warn } from './terminal';

interface Options extends FilterOptions {
  output?: string;
  extend?: string;
  force?: boolean;
  crlf?: boolean;
}

async function warnOfResults(job: HashJob): Promise<void> {
  const { skipped, gone } = hashCounts(job);
  if (skipped + gone > 0) {
    for await (const results of wholeLog(pages, job.log)) {
      for (const { path, status, note } of results) {
        if (note?.kind === 'failed') warn(`skipped ${path}: ${words.en.cause[note.cause]}`);
        if (hashStatusOf(status) === 'gone') warn(`gone, but kept in the manifest: ${path}`);
      }
    }
  }
  for (const notice of job.notices) warn(words.en.notice(notice));
}

async function hash(folder: string, values: Options, threads: Threads): Promise<number> {
  if (!inspect(folder).isDirectory()) throw new Refusal(`${folder}: not a folder`);
  if (values.extend !== undefined && inspect(values.extend).isDirectory()) {
    throw new Refusal(`${values.extend}: a folder, not a manifest`);
  }
  const destination = destinationAt(values.output ?? '-', values.force);
  const started: HashJob = newJob(randomUUID(), {
    type: 'hash',
    source: refTo(folder),
    output: destination.file,
    base: values.extend === undefined ? null : refTo(values.extend),
    lineEnding: values.crlf ? 'CRLF' : 'LF',
    ...filtersFrom(values)
  });
  const hashesAll = !started.base && started.includeHidden && !started.ignoreSystem;
  const job = await runInTerminal(started, threads, { cached: true, hashesAll, destination });
  if (job.failure) throw new JobError(job.failure);

  await warnOfResults(job);
  refuseUnlessWhole(job, destination);
  const { skipped, gone } = hashCounts(job);
  if (skipped > 0)
    throw new Refusal(`the manifest is incomplete: ${words.en.verdict.skipped(skipped)}.`);
  return gone > 0 ? EXIT.differences : EXIT.clean;
}

export const hashCommand: Subcommand = {
  takes: 'one folder',
  declare: (program, threads, end) =>
    withFilterOptions(program.command('hash <folder>'))
      .description('Write a SHA-256 manifest of a folder')
      .option('-o, --output <file>', 'Write to a file instead of standard output')
      .option('--force', 'Replace that file if it exists')
      .option('--crlf', 'End lines with CRLF, which some tools reject')
      .option('--extend <manifest>', 'Carry over its lines, and hash only the files that it lacks')
      .action((folder: string, options: Options) => hash(folder, options, threads).then(end))
};
