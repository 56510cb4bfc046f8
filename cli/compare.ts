import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { JobError } from '@/engine/failure';
import { newJob } from '@/engine/job';
import { normalisePrefix } from '@/engine/manifest/parse';
import { isInDoubt } from '@/engine/verdict';
import { words } from '@/lang';
import { jsonReport } from '@/report/json';
import { reportOf } from '@/report/model';
import { textReport } from '@/report/text';
import type { CompareJob, Notice, Side } from '@/types';
import { FILTER_OPTIONS, filtersFrom } from './filters';
import { inspect, openHost, refTo, runInTerminal } from './session';
import { EXIT, print, Refusal, warn } from './terminal';

const OPTIONS = {
  all: { type: 'boolean', default: false },
  json: { type: 'boolean', default: false },
  moved: { type: 'boolean', default: false },
  ...FILTER_OPTIONS,
  'strip-prefix': { type: 'string', multiple: true }
} as const;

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

export async function compare(args: string[]): Promise<number> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 2)
    throw new Refusal('compare takes two folders or manifests. See samesum --help.');
  const [left, right] = positionals.map(sideAt);
  const prefixes = (values['strip-prefix'] ?? []).map(normalisePrefix);
  if (prefixes.length > 2)
    throw new Refusal('--strip-prefix can be given at most twice: left, then right.');
  if (prefixes.length > 0 && left.kind === 'folder' && right.kind === 'folder') {
    throw new Refusal(
      '--strip-prefix applies to manifests. For a folder, name its subfolder instead.'
    );
  }

  const host = await openHost();
  const started: CompareJob = newJob(randomUUID(), {
    type: 'compare',
    left,
    right,
    stripPrefix: { left: prefixes[0] ?? '', right: prefixes[1] ?? prefixes[0] ?? '' },
    findMoved: values.moved,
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
  return report.verdict === 'different' && !isInDoubt(job) ? EXIT.differences : EXIT.trouble;
}
