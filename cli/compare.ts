import { randomUUID } from 'node:crypto';
import { hasProblems, JobError, newJob, normalisePrefix } from '@/engine';
import { words } from '@/lang';
import { jsonReport } from '@/report/json';
import { reportOf } from '@/report/model';
import { textReport } from '@/report/text';
import type { CompareJob, Notice, Side } from '@/types';
import { filtersFrom, withFilterOptions, type FilterOptions } from './filters';
import { inspect, openHost, refTo, runInTerminal } from './host';
import type { Subcommand } from './subcommand';
import { EXIT, print, Refusal, warn } from './terminal';

interface Options extends FilterOptions {
  all?: boolean;
  cached?: boolean;
  json?: boolean;
  moved?: boolean;
  stripPrefix?: string[];
}

const sideAt = (path: string): Side => ({
  kind: inspect(path).isDirectory() ? 'folder' : 'manifest',
  ref: refTo(path)
});

const shellQuoted = (text: string) => `'${text.replace(/'/g, `'\\''`)}'`;

function suggestOption(notice: Notice): void {
  if (notice.kind === 'onlySystemFilesDiffer')
    warn('--ignore-system leaves those system files out.');
  if (notice.kind !== 'leadingFolder') return;
  const prefixes = [notice.prefixes.left, notice.prefixes.right].filter(Boolean);
  warn(`try ${prefixes.map(prefix => `--strip-prefix=${shellQuoted(prefix)}`).join(' ')}`);
}

async function compare(paths: string[], values: Options): Promise<number> {
  const [left, right] = paths.map(sideAt);
  const prefixes = (values.stripPrefix ?? []).map(normalisePrefix);
  if (prefixes.length > 2)
    throw new Refusal('--strip-prefix can be given at most twice: left, then right.');
  if (prefixes.length > 0 && left.kind === 'folder' && right.kind === 'folder') {
    throw new Refusal(
      '--strip-prefix applies to manifests. For a folder, name its subfolder instead.'
    );
  }

  const host = await openHost(values);
  const started: CompareJob = newJob(randomUUID(), {
    type: 'compare',
    left,
    right,
    stripPrefix: { left: prefixes[0] ?? '', right: prefixes[1] ?? prefixes[0] ?? '' },
    findMoved: values.moved ?? false,
    unchangedSince: null,
    ...filtersFrom(values)
  });
  const job = await runInTerminal(started, host);

  const report = reportOf(job, host.pages, words.en, values.all);
  if (values.json) await print(jsonReport(report));
  else if (!job.failure || job.filesDone > 0) await print(textReport(report));
  if (job.failure) throw new JobError(job.failure);
  if (!values.json) job.notices.forEach(suggestOption);

  if (report.verdict === 'identical') return EXIT.clean;
  return report.verdict === 'different' && !hasProblems(job) ? EXIT.differences : EXIT.error;
}

export const compareCommand: Subcommand = {
  takes: 'two folders or manifests',
  declare: (program, end) =>
    withFilterOptions(program.command('compare <left> <right>'))
      .description('Compare folders and manifests, in any combination')
      .option('--all', 'List matching files too')
      .option('--json', 'Print JSON instead of the text report')
      .option('--moved', 'Pair one-sided files that have the same content')
      .option(
        '--strip-prefix <prefix>',
        'Take a leading folder off manifest paths (twice: left, then right)',
        (prefix, earlier: string[] = []) => [...earlier, prefix]
      )
      .option('--cached', 'Allow reads from the system’s cache, which can hide damage')
      .action((left: string, right: string, options: Options) =>
        compare([left, right], options).then(end)
      )
};
