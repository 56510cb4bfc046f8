import { SIDES, verdictOf } from '@/engine';
import type { Words } from '@/lang';
import type { CompareItem, CompareJob, Result, Status } from '@/types';
import type { Field, ReportContext, ReportPart, Row, Section, Source } from '../common/part';
import { pathOf, resultsIn } from '../common/results';
import { algorithmsOf, sourceJson } from '../common/sources';

export const STATUSES: Status[] = ['match', 'leftOnly', 'rightOnly', 'differ', 'error'];

const isMatch = ({ status }: Result) => status === 'match';
const isProblem = (result: Result) => !isMatch(result);
const isSuspect = ({ change }: Result) => change?.kind === 'suspect';
const hasNoCopy = (result: Result) => result.noCopy !== undefined && !isSuspect(result);
const isOtherProblem = (result: Result) =>
  isProblem(result) && !isSuspect(result) && !hasNoCopy(result);

function notesOn({ note, noCopy }: Result, words: Words): string[] {
  const notes = note ? [words.note(note)] : [];
  return noCopy ? [...notes, words.noCopy[noCopy]] : notes;
}

const itemOf = (result: Result, jobId: string, words: Words): CompareItem => ({
  jobId,
  path: pathOf(result),
  status: result.status,
  leftHash: result.leftHash,
  rightHash: result.rightHash,
  leftSize: result.leftSize,
  rightSize: result.rightSize,
  message: notesOn(result, words).join('. ') || null
});

const rowOf = (result: Result, words: Words): Row => ({
  path: pathOf(result),
  label: words.status[result.status],
  tone: result.status,
  size: result.leftSize ?? result.rightSize,
  hash: result.leftHash ?? result.rightHash,
  notes: notesOn(result, words),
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
  const { counts, filesDone, bytesDone } = job;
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
  const suspects = job.suspects?.count ?? 0;
  const moved = job.notices.find(notice => notice.kind === 'moved');
  const noCopies = moved?.noCopyRight === undefined ? 0 : moved.noCopy + moved.noCopyRight;
  const results = resultsIn(pages, job.log);

  function summary() {
    if (verdict === 'identical')
      return text.allSame(counts.match, folders > 0 ? bytesDone / folders : null, algorithms);
    if (filesDone === 0) return null;
    const share = text.someSame(counts.match, filesDone, algorithms);
    return verdict === 'inconclusive' ? `${share} ${text.noProof}` : share;
  }

  const section = (heading: string, count: number, passes: typeof isMatch): Section => ({
    heading,
    rows: () => results(count, passes, result => rowOf(result, words))
  });

  return {
    kind: 'compare',
    verdict,
    summary: summary(),
    sources,
    algorithms,
    facts: folders > 0 ? [[text.hashed, text.hashedBytes(bytesDone, folders)]] : [],
    totals: STATUSES.map((status): Field => [words.total[status], format.number(counts[status])]),
    problems: [
      section(text.suspects, suspects, isSuspect),
      section(text.noCopy, noCopies, hasNoCopy),
      section(
        suspects + noCopies > 0 ? text.otherDifferences : text.differences,
        problemCount - suspects,
        isOtherProblem
      )
    ],
    noProblems:
      problemCount > 0 ? undefined : verdict === 'identical' ? text.noDifferences : text.noneSoFar,
    others: section(problemCount > 0 ? text.matchingFiles : text.files, counts.match, isMatch),
    json: {
      left: sourceJson(sources[0]),
      right: sourceJson(sources[1]),
      counts,
      bytesHashed: bytesDone
    },
    jsonLists: () => ({
      suspects: results(suspects, isSuspect, pathOf),
      items: results(
        all ? filesDone : problemCount,
        result => all || isProblem(result),
        result => itemOf(result, job.id, words)
      )
    })
  };
}
