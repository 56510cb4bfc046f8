import type { Command } from 'commander';
import type { Filters } from '@/types';

export interface FilterOptions {
  hidden: boolean;
  ignoreSystem?: boolean;
}

export const withFilterOptions = (command: Command) =>
  command
    .option('--no-hidden', 'Leave out names that start with a dot')
    .option('--ignore-system', 'Leave out .DS_Store, Thumbs.db and the like');

export const filtersFrom = ({ hidden, ignoreSystem = false }: FilterOptions): Filters => ({
  includeHidden: hidden,
  ignoreSystem
});

export interface ReportOptions {
  all?: boolean;
  json?: boolean;
  label?: string;
  cached?: boolean;
}

export const withCachedOption = (command: Command) =>
  command.option('--cached', 'Allow reads from the system’s cache, which can hide damage');

export const withReportOptions = (command: Command) =>
  withCachedOption(command)
    .option('--json', 'Print JSON instead of the text report')
    .option('--label <text>', 'Name the job in its report');

export const CRLF_OPTION = ['--crlf', 'End lines with CRLF, which some tools reject'] as const;
