import { noticesOf, SIDES, verdictOf, wholeLog, type PageStore } from '@/engine';
import { printable, type Words } from '@/lang';
import type { CompareItem, CompareJob, Result, SideName, Status } from '@/types';

export const STATUSES: Status[] = ['match', 'leftOnly', 'rightOnly', 'differ', 'error'];

/** What every form of report says about a comparison. */
export function reportOf(job: CompareJob, pages: PageStore, words: Words, withMatches = false) {
  const text = words.report;
  const verdict = verdictOf(job);
  const itemCount = job.filesDone - (withMatches ? 0 : job.counts.match);

  const itemOf = (result: Result): CompareItem => ({
    jobId: job.id,
    path: result.status === 'error' ? result.path.replace(/\/$/, '') : result.path,
    status: result.status,
    leftHash: result.leftHash,
    rightHash: result.rightHash,
    leftSize: result.leftSize,
    rightSize: result.rightSize,
    message: result.note && words.note(result.note)
  });

  const describe = (side: SideName) => {
    const { kind, ref } = job[side];
    return printable(
      `${ref.displayName} (${[words.kind[kind], ref.location].filter(Boolean).join(', ')})`
    );
  };

  const notices: { kind: string; message: string }[] = [
    ...(job.failure ? [{ ...job.failure, message: words.failure(job.failure) }] : []),
    ...noticesOf(job).map(notice => ({ ...notice, message: words.notice(notice) }))
  ];

  return {
    job,
    words,
    verdict,
    /** Goes before everything else. */
    unfinished: verdict === 'unfinished' ? text.unfinished(words.headline(job)) : null,
    facts: [
      ...SIDES.map(side => [words.side[side], describe(side)]),
      [text.time, words.format.dateAndTime(job.updatedAt)],
      [text.verdict, words.headline(job)]
    ],
    totals: STATUSES.map(status => [words.total[status], words.format.number(job.counts[status])]),
    notices,
    itemsHeading: withMatches ? text.allFiles : text.differences,
    itemCount,
    /** Stands in for the items when there are none. */
    noItems: verdict === 'identical' ? text.noDifferences : text.noneSoFar,

    /** In path order, a page at a time, so that a million items need no more memory than one. */
    async *items(): AsyncGenerator<CompareItem[]> {
      if (itemCount === 0) return;
      for await (const results of wholeLog(pages, job.log)) {
        const listed = withMatches ? results : results.filter(({ status }) => status !== 'match');
        if (listed.length > 0) yield listed.map(itemOf);
      }
    }
  };
}

export type Report = ReturnType<typeof reportOf>;

/** The lines that go under an item's path. */
export function detailsOf(item: CompareItem, { words }: Report): string[] {
  if (item.status !== 'differ') return item.message === null ? [] : [item.message];
  return SIDES.map(side => {
    const size = item[`${side}Size`];
    const known = [size !== null && words.report.bytes(size), item[`${side}Hash`]].filter(Boolean);
    return words.report.field(words.side[side], known.join(', '));
  });
}
