import { randomUUID } from 'node:crypto';
import { hasProblems, JobError, newJob, normalisePrefix } from '@/engine';
import { words } from '@/lang';
import { jsonReport } from '@/report/json';
import { reportOf } from '@/report/model';
import { textReport } from '@/report/text';
import type { CompareJob, Notice } from '@/types';
import { pages, runInTerminal } from './host';
import type { Threads } from './node/threads';
import {
  filtersFrom,
  withFilterOptions,
  withReportOptions,
  type FilterOptions,
  type ReportOptions
} from './options';
import { sideAt } from './paths';
import type { Subcommand } from './subcommand';
import { EXIT, print, Refusal, warn } from './terminal';

interface Options extends FilterOptions, ReportOptions {
  all?: boolean;
  moved?: boolean;
  stripPrefix?: string[];
}

const shellQuoted = (text: string) => `'${text.replace(/'/g, `'\\''`)}'`;

function suggestOption(notice: Notice): void {
  if (notice.kind === 'onlySystemFilesDiffer' || notice.kind === 'discardedFilesDiffer')
    warn('--ignore-system leaves those files out.');
  if (notice.kind !== 'leadingFolder') return;
  const prefixes = [notice.prefixes.left, notice.prefixes.right].filter(Boolean);
  warn(`try ${prefixes.map(prefix => `--strip-prefix=${shellQuoted(prefix)}`).join(' ')}`);
}

async function compare(paths: string[], values: Options, threads: Threads): Promise<number> {
  const [left, right] = paths.map(sideAt);
  const prefixes = (values.stripPrefix ?? []).map(normalisePrefix);
  if (prefixes.length > 2)
    throw new Refusal('--strip-prefix can be given at most twice: left, then right.');
  if (prefixes.length > 0 && left.kind === 'folder' && right.kind === 'folder') {
    throw new Refusal(
      '--strip-prefix applies to manifests. For a folder, name its subfolder instead.'
    );
  }

  const started: CompareJob = newJob(randomUUID(), {
    type: 'compare',
    left,
    right,
    stripPrefix: { left: prefixes[0] ?? '', right: prefixes[1] ?? prefixes[0] ?? '' },
    findMoved: values.moved ?? false,
    unchangedSince: null,
    ...filtersFrom(values)
  });
  const job = await runInTerminal(started, threads, values);

  const report = reportOf(job, pages, words.en, values.all);
  if (values.json) await print(jsonReport(report));
  else if (!job.failure || job.filesDone > 0) await print(textReport(report));
  if (job.failure) throw new JobError(job.failure);
  if (!values.json) job.notices.forEach(suggestOption);

  if (report.verdict === 'identical') return EXIT.clean;
  return report.verdict === 'different' && !hasProblems(job) ? EXIT.differences : EXIT.error;
}

export const compareCommand: Subcommand = {
  takes: 'two folders or manifests',
  declare: (program, threads, end) =>
    withReportOptions(withFilterOptions(program.command('compare <left> <right>')))
      .description('Compare folders and manifests, in any combination')
      .option('--all', 'List matching files too')
      .option('--moved', 'Pair one-sided files that have the same content')
      .option(
        '--strip-prefix <prefix>',
        'Take a leading folder off manifest paths (twice: left, then right)',
        (prefix, earlier: string[] = []) => [...earlier, prefix]
      )
      .action((left: string, right: string, options: Options) =>
        compare([left, right], options, threads).then(end)
      )
};
