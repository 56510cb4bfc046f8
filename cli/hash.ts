import { randomUUID } from 'node:crypto';
import { accessSync, constants, lstatSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { JobError } from '@/engine/failure';
import { newJob } from '@/engine/job';
import { wholeLog } from '@/engine/log/read';
import { protectBase, saveManifest } from '@/engine/manifest/output';
import { manifestText } from '@/engine/manifest/write';
import type { Host } from '@/engine/ports';
import { words } from '@/lang';
import type { HashJob } from '@/types';
import { FILTER_OPTIONS, filtersFrom } from './filters';
import { STANDARD_OUTPUT } from './node/storage';
import { atPath, inspect, openHost, refTo, runInTerminal } from './session';
import { EXIT, print, Refusal, warn } from './terminal';

const OPTIONS = {
  output: { type: 'string', short: 'o' },
  extend: { type: 'string' },
  force: { type: 'boolean', default: false },
  crlf: { type: 'boolean', default: false },
  ...FILTER_OPTIONS
} as const;

const exists = (path: string) =>
  atPath(path, () => lstatSync(path, { throwIfNoEntry: false })) !== undefined;

function checkOutput(path: string, force: boolean): void {
  if (path === '') throw new Refusal('the output needs a file name');
  atPath(dirname(path), folder => accessSync(folder, constants.W_OK));
  if (!exists(path) && !path.endsWith('/')) return;
  if (!inspect(path).isFile()) throw new Refusal(`${path}: not a regular file`);
  if (!force) throw new Refusal(`${path} already exists. Use --force to replace it.`);
}

async function explainResults(job: HashJob, { pages }: Host): Promise<void> {
  if (job.counts.error + job.counts.rightOnly > 0) {
    for await (const results of wholeLog(pages, job.log)) {
      for (const { path, status, note } of results) {
        if (note?.kind === 'failed') warn(`skipped ${path}: ${words.en.cause[note.cause]}`);
        if (status === 'rightOnly') warn(`gone, but kept in the manifest: ${path}`);
      }
    }
  }
  for (const notice of job.notices) warn(words.en.notice(notice));
}

export async function hash(args: string[]): Promise<number> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) throw new Refusal('hash takes one folder. See samesum --help.');
  const [folder] = positionals;
  const path = values.output === '-' ? undefined : values.output;
  if (!inspect(folder).isDirectory()) throw new Refusal(`${folder}: not a folder`);
  if (values.extend !== undefined && inspect(values.extend).isDirectory()) {
    throw new Refusal(`${values.extend}: a folder, not a manifest`);
  }
  if (path !== undefined) checkOutput(path, values.force);

  const host = await openHost();
  const started: HashJob = newJob(randomUUID(), {
    type: 'hash',
    source: refTo(folder),
    output: refTo(path ?? STANDARD_OUTPUT),
    base: values.extend === undefined ? null : refTo(values.extend),
    lineEnding: values.crlf ? 'CRLF' : 'LF',
    ...filtersFrom(values)
  });
  await protectBase(started, host.storage);
  const job = await runInTerminal(started, host);
  if (job.failure) throw new JobError(job.failure);

  const noFiles = `no files found in ${folder}`;
  const ending = job.state === 'completed' ? 'completed' : 'cancelled';
  if (path === undefined) {
    await print(manifestText(job, ending, host.pages));
  } else if ((ending === 'cancelled' || job.filesDone === 0) && exists(path)) {
    // The mount point of a drive that is not there is an empty folder.
    throw new Refusal(`${ending === 'cancelled' ? ending : noFiles}. ${path} is unchanged.`);
  } else {
    // Again, since the file may have appeared while the folder was read.
    checkOutput(path, values.force);
    await saveManifest(job, ending, host);
  }

  await explainResults(job, host);
  if (ending === 'cancelled') throw new Refusal('cancelled. The manifest is partial.');
  if (job.counts.error > 0)
    throw new Refusal(`the manifest is incomplete: ${words.en.verdict.skipped(job.counts.error)}.`);
  if (job.filesDone === 0) warn(`${noFiles}, so the manifest is empty.`);
  return job.counts.rightOnly > 0 ? EXIT.differences : EXIT.clean;
}
