import { hasProblems, normalisePrefix } from '@/engine';
import { runInTerminal } from './host';
import {
  filtersFrom,
  withFilterOptions,
  withReportOptions,
  type FilterOptions,
  type ReportOptions
} from './options';
import { sideAt } from './paths';
import { printReport, statusOf } from './report';
import type { Subcommand } from './subcommand';
import { suggestOption } from './suggest';
import { EXIT, Refusal } from './terminal';

interface Options extends FilterOptions, ReportOptions {
  moved?: boolean;
  stripPrefix?: string[];
}

export const compareCommand: Subcommand<Options> = {
  takes: 'two folders or manifests',

  declare: program =>
    withReportOptions(withFilterOptions(program.command('compare <left> <right>')))
      .description('Compare folders and manifests, in any combination')
      .option('--all', 'List matching files too')
      .option('--moved', 'Look for each unmatched file’s content on the other side')
      .option(
        '--strip-prefix <prefix>',
        'Take a leading folder off manifest paths (twice: left, then right)',
        (prefix, earlier: string[] = []) => [...earlier, prefix]
      ),

  async run(paths, options, threads) {
    const [left, right] = paths.map(sideAt);
    const prefixes = (options.stripPrefix ?? []).map(normalisePrefix);
    if (prefixes.length > 2)
      throw new Refusal('--strip-prefix can be given at most twice: left, then right.');
    if (prefixes.length > 0 && left.kind === 'folder' && right.kind === 'folder') {
      throw new Refusal(
        '--strip-prefix applies to manifests. For a folder, name its subfolder instead.'
      );
    }
    const job = await runInTerminal(
      {
        type: 'compare',
        left,
        right,
        stripPrefix: { left: prefixes[0] ?? '', right: prefixes[1] ?? prefixes[0] ?? '' },
        findMoved: options.moved ?? false,
        unchangedSince: null,
        ...filtersFrom(options)
      },
      threads,
      options
    );
    await printReport(job, options);
    if (!options.json) job.notices.forEach(suggestOption);
    return hasProblems(job) ? EXIT.error : statusOf(job);
  }
};
