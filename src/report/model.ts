import {
  blocksVerdict,
  gradeOf,
  hasNotice,
  isLeftOutNotice,
  noticesOf,
  type PageStore
} from '@/engine';
import type { Words } from '@/lang';
import type { Notice } from '@/types';
import { version } from '../../package.json';
import type { Field } from './common/part';
import { describeSource } from './common/sources';
import { partOf, type ReportedJob } from './kinds';

export { STATUSES } from './kinds/compare';
export type { ReportedJob };

/** Warnings that do not stand in the way of a verdict. */
const CAUTIONS: Notice['kind'][] = [
  'duplicate',
  'moreDuplicates',
  'discardedFilesDiffer',
  'onOriginalDrive',
  'listedDriveUnknown',
  'sharedDrive',
  'unreadInBackup'
];

function placeOf(notice: Notice) {
  const { kind } = notice;
  if (isLeftOutNotice(notice) || kind === 'manifestsLeftOut') return 'leftOut';
  return blocksVerdict(notice) || CAUTIONS.includes(kind) ? 'warnings' : 'notes';
}

/** What every form of report says about a job. With `all`, text and JSON list every file. */
export function reportOf(job: ReportedJob, pages: PageStore, words: Words, all = false) {
  const text = words.report;
  const part = partOf(job, { pages, words, all });
  const grade = gradeOf(job);
  const finished = grade !== 'unfinished';
  const failures = job.failure ? [{ ...job.failure, message: words.failure(job.failure) }] : [];
  const notices = noticesOf(job).map(notice => ({ ...notice, message: words.notice(notice) }));
  const messagesFor = (place: ReturnType<typeof placeOf>) =>
    notices.filter(notice => placeOf(notice) === place).map(({ message }) => message);

  // A filter is stated even when the job has not counted what it left out.
  const leftOut = [
    ...messagesFor('leftOut'),
    !job.includeHidden && !hasNotice(notices, 'hiddenLeftOut') && text.anyHidden,
    job.ignoreSystem && !hasNotice(notices, 'systemLeftOut') && text.anySystem
  ];
  const facts: Field[] = [
    [text.algorithm, part.algorithms.join(', ')],
    ...part.facts,
    [text.leftOut, leftOut.filter(Boolean).join(' ') || (finished ? text.nothing : '')]
  ];
  const remarks = [
    {
      heading: text.warnings,
      lines: [...failures.map(({ message }) => message), ...messagesFor('warnings')]
    },
    ...(part.remarks ?? []),
    { heading: text.notes, lines: messagesFor('notes') }
  ];

  return {
    ...part,
    job,
    words,
    all,
    version,
    grade,
    /** Goes before everything else. */
    unfinished: finished ? null : text.unfinished(words.headline(job)),
    summary: finished ? part.summary : null,
    time: words.format.moment(job.updatedAt),
    sources: part.sources.map(source => describeSource(source, job.updatedAt, words)),
    cacheLine: words.cacheLine(job),
    facts: facts.filter(([, value]) => value),
    totals: part.totals ?? [],
    /** Problems first. */
    everyFile: part.others ? [...part.problems, part.others] : part.problems,
    notices: [...failures, ...notices],
    remarks: remarks.filter(({ lines }) => lines.length > 0)
  };
}

export type Report = ReturnType<typeof reportOf>;
