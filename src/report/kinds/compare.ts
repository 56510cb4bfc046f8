import { SIDES, verdictOf } from '@/engine';
import type { Words } from '@/lang';
import type { CompareItem, CompareJob, Result, Status } from '@/types';
import type { Field, ReportContext, ReportPart, Row, Section, Source } from '../common/part';
import { resultsWhere } from '../common/results';
import { algorithmsOf, sourceJson } from '../common/sources';

export const STATUSES: Status[] = ['match', 'leftOnly', 'rightOnly', 'differ', 'error'];

const isMatch = ({ status }: Result) => status === 'match';
const isProblem = (result: Result) => !isMatch(result);
const pathOf = ({ path, status }: Result) => (status === 'error' ? path.replace(/\/$/, '') : path);

const itemOf = (result: Result, jobId: string, words: Words): CompareItem => ({
  jobId,
  path: pathOf(result),
  status: result.status,
  leftHash: result.leftHash,
  rightHash: result.rightHash,
  leftSize: result.leftSize,
  rightSize: result.rightSize,
  message: result.note && words.note(result.note)
});

const rowOf = (result: Result, words: Words): Row => ({
  path: pathOf(result),
  label: words.status[result.status],
  tone: result.status,
  size: result.leftSize ?? result.rightSize,
  hash: result.leftHash ?? result.rightHash,
  notes: result.note ? [words.note(result.note)] : [],
  versions:
    result.status === 'differ'
      ? SIDES.map(side => ({
          role: words.side[side],
          size: result[`${side}Size`],
          hash: result[`${side}Hash`]
        }))
      : undefined,
  ticks: isMatch(result) ? [true] : undefined
});

export function comparePart(job: CompareJob, { pages, words, all }: ReportContext): ReportPart {
  const { report: text, format } = words;
  const { counts, filesDone, bytesDone, log } = job;
  const verdict = verdictOf(job);
  const sources = SIDES.map((side): Source => ({
    ...job[side],
    role: words.side[side],
    reading: job.readings[side],
    manifest: job.manifests[side]
  }));
  const algorithms = algorithmsOf(job, sources);
  const folders = sources.filter(({ kind }) => kind === 'folder').length;
  const problemCount = filesDone - counts.match;

  function summary() {
    if (verdict === 'identical')
      return text.allSame(counts.match, folders > 0 ? bytesDone / folders : null, algorithms);
    if (filesDone === 0) return null;
    const share = text.someSame(counts.match, filesDone, algorithms);
    return verdict === 'inconclusive' ? `${share} ${text.noProof}` : share;
  }

  const section = (heading: string, count: number, passes: typeof isMatch): Section => ({
    heading,
    rows: () => resultsWhere(pages, log, count, passes, result => rowOf(result, words))
  });

  return {
    kind: 'compare',
    verdict,
    summary: summary(),
    sources,
    algorithms,
    facts: folders > 0 ? [[text.hashed, text.hashedBytes(bytesDone, folders)]] : [],
    totals: STATUSES.map((status): Field => [words.total[status], format.number(counts[status])]),
    problems: [section(text.differences, problemCount, isProblem)],
    noProblems:
      problemCount > 0 ? null : verdict === 'identical' ? text.noDifferences : text.noneSoFar,
    others: section(problemCount > 0 ? text.matchingFiles : text.files, counts.match, isMatch),
    json: {
      left: sourceJson(sources[0]),
      right: sourceJson(sources[1]),
      counts,
      bytesHashed: bytesDone
    },
    jsonLists: () => ({
      items: resultsWhere(
        pages,
        log,
        all ? filesDone : problemCount,
        result => all || isProblem(result),
        result => itemOf(result, job.id, words)
      )
    })
  };
}
