import { existsSync } from 'node:fs';
import { formatLine, JobError, parseChecksum } from '@/engine';
import { words } from '@/lang';
import { fileCheckText } from '@/report/fileCheck';
import type { Expected } from '@/types';
import { runInTerminal } from './host';
import { withCachedOption } from './options';
import { inspect, manifestAt, refTo } from './paths';
import { statusOf } from './report';
import type { Subcommand } from './subcommand';
import { print, Refusal } from './terminal';

function expectedFrom(argument: string): Expected {
  const parsed = parseChecksum(argument);
  // Some stores name each file by its checksum.
  const isBare = 'hash' in parsed && parsed.hash === argument.toLowerCase();
  if (!isBare && existsSync(argument)) return { list: manifestAt(argument) };
  if ('hash' in parsed) return { checksum: parsed.hash };
  if (parsed.problem.kind === 'notHex')
    throw new Refusal(`${argument}: no such file, and not a hexadecimal checksum`);
  throw new JobError({ kind: 'notAChecksum', problem: parsed.problem });
}

export const checkFileCommand: Subcommand<{ cached?: boolean }> = {
  takes: 'one file, and at most one checksum or list. Quote a checksum that has spaces',

  declare: program =>
    withCachedOption(program.command('check-file <file> [checksum-or-list]')).description(
      'Print one file’s SHA-256, or check it against a checksum or a list'
    ),

  async run([path, ...given], options, threads) {
    const found = inspect(path);
    if (found.isDirectory())
      throw new Refusal(`${path}: a folder. Use samesum hash or samesum compare.`);
    if (!found.isFile()) throw new Refusal(`${path}: not a regular file`);
    const [expected = null] = given.map(expectedFrom);
    const job = await runInTerminal(
      { type: 'file', file: refTo(path), expected, withSha256: false },
      threads,
      { cached: options.cached || !expected }
    );
    if (job.failure) throw new JobError(job.failure);
    if (job.state !== 'completed') throw new Refusal('cancelled.');
    const sha256 = job.findings?.digests['SHA-256'];
    await print([
      sha256 && !expected ? `${formatLine(sha256, path)}\n` : fileCheckText(job, words.en)
    ]);
    return statusOf(job);
  }
};
