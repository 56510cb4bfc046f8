import { formats } from '../common/format';

const { count, number } = formats.en;

export const report = {
  title: 'Samesum comparison report',
  fileName: (title: string) => `${title} report`,
  unfinished: (state: string) =>
    `UNFINISHED (${state}): this comparison did not reach its end, so it proves nothing about the other files.`,
  field: (label: string, value: string) => `${label}: ${value}`,
  bytes: (n: number) => count(n, 'byte', 'bytes'),
  time: 'Time',
  verdict: 'Verdict',
  warnings: 'Warnings',
  differences: 'Differences',
  allFiles: 'Files',
  noDifferences: 'No differences.',
  noneSoFar: 'No file differs among those compared.',
  more: (n: number) => `${number(n)} more are in the text and JSON reports.`
};
