import { backupVerdictOf, isCopy } from '@/engine';
import { printable, type Words } from '@/lang';
import type { BackupFindings, BackupJob, HashAlgorithm, Result } from '@/types';
import type { Field, ReportContext, ReportPart, Row, Source } from '../common/part';
import { isUnread, resultsIn, unreadJson, unreadRow } from '../common/results';
import { algorithmsOf, sourceJson } from '../common/sources';

function standingOf(findings: BackupFindings | undefined, { backup }: Words) {
  if (!findings || findings.found + findings.missing.files === 0) return undefined;
  const standing = backup.standing(findings);
  const layout = findings.missing.files === 0 && backup.layout(findings);
  return layout ? `${standing}, ${layout}` : standing;
}

const sourcesOf = (job: BackupJob, words: Words): Source[] => [
  {
    ...job.original,
    role: words.report.original,
    reading: job.readings.left,
    manifest: job.manifests.left
  },
  ...job.backups.map((ref, at): Source => ({
    kind: 'folder',
    ref,
    role: job.backups.length > 1 ? `${words.report.backup} ${at + 1}` : words.report.backup,
    reading: job.summary?.backups[at].reading ?? undefined,
    finding: standingOf(job.summary?.backups[at], words)
  }))
];

/** What a completed check adds up to. */
function totalsOf(job: BackupJob, algorithms: HashAlgorithm[], words: Words) {
  const { report: text, backup } = words;
  if (!job.summary) return { summary: null, facts: [], remarks: [] };
  const { original, empty, missing, missingByExtension, backups } = job.summary;
  const sought = original.files - empty;
  const sentences = [
    backups.length > 0 &&
      sought > 0 &&
      (backupVerdictOf(job) === 'backedUp'
        ? text.allBackedUp(sought, original.bytes, backups.length, algorithms)
        : text.someBackedUp(
            sought - missing.files,
            job.filesDone - empty,
            backups.length,
            algorithms
          )),
    empty > 0 && backup.empty(empty)
  ];
  const facts: Field[] = [[text.total, backup.amount(original)]];
  if (missing.files > 0) facts.push([text.missing, backup.amount(missing)]);
  const lines = missingByExtension.map(group =>
    text.field(printable(group.extension) || text.noExtension, backup.amount(group))
  );
  return {
    summary: sentences.filter(Boolean).join(' '),
    facts,
    remarks: [{ heading: text.byExtension, lines }]
  };
}

export function backupPart(job: BackupJob, { pages, words, all }: ReportContext): ReportPart {
  const text = words.report;
  const { summary, filesDone } = job;
  const sources = sourcesOf(job, words);
  const backups = sources.slice(1);
  const algorithms = algorithmsOf(job, sources);
  const results = resultsIn(pages, job.log);
  const unread = filesDone - job.counts.leftOnly;
  const isMissing = (result: Result) => summary !== undefined && result.noCopy !== undefined;

  const notesOn = ({ copies = [] }: Result) =>
    backups.flatMap(({ role, ref }, at) => {
      const copy = copies.at(at);
      if (!copy || (isCopy(copy) && !all)) return [];
      const note = isCopy(copy) ? copy.path : words.backup.reason[copy](ref.displayName);
      return printable(text.field(role, note));
    });

  function rowOf(result: Result): Row {
    const { path, leftSize: size, leftHash: hash, copies = [] } = result;
    const file = { path, size, hash, notes: notesOn(result) };
    const ticks = copies.map(isCopy);
    if (isMissing(result)) return { ...file, label: text.missing, tone: 'differ', ticks };
    if (ticks.length > 0 && ticks.every(Boolean))
      return { ...file, label: text.found, tone: 'match', ticks };
    const isEmpty = size === 0 || (summary !== undefined && backups.length > 0);
    return { ...file, label: isEmpty ? text.empty : text.unchecked, tone: 'quiet' };
  }

  const fileJson = ({ path, leftSize, leftHash, copies = [] }: Result) => ({
    path,
    size: leftSize,
    hash: leftHash,
    copies: backups.map((_, at) => (isCopy(copies[at]) ? copies[at].path : null))
  });

  return {
    kind: 'backup',
    verdict: backupVerdictOf(job),
    ...totalsOf(job, algorithms, words),
    sources,
    algorithms,
    problems: [
      {
        heading: text.missingFiles,
        rows: () => results(summary?.missing.files ?? 0, isMissing, rowOf)
      },
      {
        heading: text.unread,
        rows: () => results(unread, isUnread, result => unreadRow(result, words))
      }
    ],
    others: {
      heading: summary?.missing.files || unread > 0 ? text.otherFiles : text.files,
      rows: () => results(filesDone, result => !isMissing(result) && !isUnread(result), rowOf)
    },
    json: { sources: sources.map(sourceJson) },
    jsonLists: () => ({
      backups: job.backups.map((ref, at) => ({
        name: ref.displayName,
        found: summary?.backups[at].found ?? 0,
        missing: results(
          summary?.backups[at].missing.files ?? 0,
          ({ copies }) => typeof copies?.[at] === 'string',
          ({ path }) => path
        )
      })),
      unread: results(unread, isUnread, result => unreadJson(result, words)),
      files: all ? results(filesDone, result => !isUnread(result), fileJson) : undefined
    })
  };
}
