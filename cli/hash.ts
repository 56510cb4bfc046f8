import { randomUUID } from 'node:crypto';
import { accessSync, constants, lstatSync } from 'node:fs';
import { dirname } from 'node:path';
import {
  hashCounts,
  hashOutput,
  hashStatusOf,
  JobError,
  newJob,
  protectBase,
  saveManifest,
  wholeLog,
  type Host
} from '@/engine';
import { words } from '@/lang';
import type { HashJob } from '@/types';
import { filtersFrom, withFilterOptions, type FilterOptions } from './filters';
import { atPath, inspect, openHost, refTo, runInTerminal } from './host';
import { STANDARD_OUTPUT } from './node/storage';
import type { Subcommand } from './subcommand';
import { EXIT, print, Refusal, warn } from './terminal';

interface Options extends FilterOptions {
  output?: string;
  extend?: string;
  force?: boolean;
  crlf?: boolean;
}

const exists = (path: string) =>
  atPath(path, () => lstatSync(path, { throwIfNoEntry: false })) !== undefined;

function checkOutput(path: string, force = false): void {
  if (path === '') throw new Refusal('the output needs a file name');
  atPath(dirname(path), folder => accessSync(folder, constants.W_OK));
  if (!exists(path) && !path.endsWith('/')) return;
  if (!inspect(path).isFile()) throw new Refusal(`${path}: not a regular file`);
  if (!force) throw new Refusal(`${path} already exists. Use --force to replace it.`);
}

async function warnOfResults(job: HashJob, { pages }: Host): Promise<void> {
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

async function hash(folder: string, values: Options): Promise<number> {
  const path = values.output === '-' ? undefined : values.output;
  if (!inspect(folder).isDirectory()) throw new Refusal(`${folder}: not a folder`);
  if (values.extend !== undefined && inspect(values.extend).isDirectory()) {
    throw new Refusal(`${values.extend}: a folder, not a manifest`);
  }
  if (path !== undefined) checkOutput(path, values.force);

  const host = await openHost({ cached: true });
  const started: HashJob = newJob(randomUUID(), {
    type: 'hash',
    source: refTo(folder),
    output: refTo(path ?? STANDARD_OUTPUT),
    base: values.extend === undefined ? null : refTo(values.extend),
    lineEnding: values.crlf ? 'CRLF' : 'LF',
    ...filtersFrom(values)
  });
  await protectBase(hashOutput(started), host.storage);
  const job = await runInTerminal(started, host);
  if (job.failure) throw new JobError(job.failure);

  const noFiles = `no files found in ${folder}`;
  const ending = job.state === 'completed' ? 'completed' : 'cancelled';
  if (path === undefined) {
    await print(hashOutput(job).text(ending, host.pages));
  } else if ((ending === 'cancelled' || job.filesDone === 0) && exists(path)) {
    // The mount point of a drive that is not there is an empty folder.
    throw new Refusal(`${ending === 'cancelled' ? ending : noFiles}. ${path} is unchanged.`);
  } else {
    // Again, since the file may have appeared while the folder was read.
    checkOutput(path, values.force);
    await saveManifest(hashOutput(job), ending, host);
  }

  await warnOfResults(job, host);
  if (ending === 'cancelled') throw new Refusal('cancelled. The manifest is partial.');
  const { skipped, gone } = hashCounts(job);
  if (skipped > 0)
    throw new Refusal(`the manifest is incomplete: ${words.en.verdict.skipped(skipped)}.`);
  if (job.filesDone === 0) warn(`${noFiles}, so the manifest is empty.`);
  return gone > 0 ? EXIT.differences : EXIT.clean;
}

export const hashCommand: Subcommand = {
  takes: 'one folder',
  declare: (program, end) =>
    withFilterOptions(program.command('hash <folder>'))
      .description('Write a SHA-256 manifest of a folder')
      .option('-o, --output <file>', 'Write to a file instead of standard output')
      .option('--force', 'Replace that file if it exists')
      .option('--crlf', 'End lines with CRLF, which some tools reject')
      .option('--extend <manifest>', 'Carry over its lines, and hash only the files that it lacks')
      .action((folder: string, options: Options) => hash(folder, options).then(end))
};
