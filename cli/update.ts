import { CHANGE_KINDS, DEFAULT_ACCEPTANCE, hasProblems, JobError } from '@/engine';
import type { Acceptance } from '@/types';
import { runInTerminal } from './host';
import {
  CRLF_OPTION,
  filtersFrom,
  withFilterOptions,
  withReportOptions,
  type FilterOptions,
  type ReportOptions
} from './options';
import { fileDestination, refuseUnlessWhole } from './outputs';
import { folderAt, manifestAt } from './paths';
import { printReport, statusOf } from './report';
import type { Subcommand } from './subcommand';
import { EXIT, Refusal } from './terminal';

interface Options extends FilterOptions, ReportOptions {
  output: string;
  accept: string;
  force?: boolean;
  crlf?: boolean;
}

const GROUPS = CHANGE_KINDS.filter(kind => kind !== 'suspect');

function groupNamed(name: string): Acceptance['groups'][number] {
  const group = GROUPS.find(group => group === name);
  if (group) return group;
  throw new Refusal(
    name === 'suspect'
      ? 'suspect files may be damaged, so they are accepted only one by one, in the app.'
      : `--accept takes any of ${GROUPS.join(', ')}, and not '${name}'.`
  );
}

export const updateCommand: Subcommand<Options> = {
  takes: 'a manifest and a folder',

  declare: program =>
    withReportOptions(withFilterOptions(program.command('update <manifest> <folder>')))
      .description('Tell edits from damage, and write a manifest that follows the folder')
      .requiredOption('-o, --output <new>', 'The new manifest')
      .option(
        '--accept <groups>',
        `Any of ${GROUPS.join(',')}`,
        DEFAULT_ACCEPTANCE.groups.join(',')
      )
      .option('--force', 'Replace the new manifest if it exists')
      .option(...CRLF_OPTION),

  async run([manifestPath, folderPath], options, threads) {
    const groups = options.accept
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(groupNamed);
    const [manifest, folder] = [manifestAt(manifestPath), folderAt(folderPath)];
    const destination = fileDestination(options.output, { ...options, base: manifest });
    const job = await runInTerminal(
      {
        type: 'update',
        manifest,
        folder,
        output: destination.file,
        accept: { groups, suspects: [] },
        lineEnding: options.crlf ? 'CRLF' : 'LF',
        ...filtersFrom(options)
      },
      threads,
      { ...options, destination }
    );
    // Changes are sorted only at the end, so there are none to show yet.
    if (job.failure && !options.json) throw new JobError(job.failure);
    await printReport(job, options);
    refuseUnlessWhole(job, destination);
    return hasProblems(job) ? EXIT.error : statusOf(job);
  }
};
