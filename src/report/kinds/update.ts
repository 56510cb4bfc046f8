import { CHANGE_KINDS, gradeOf } from '@/engine';
import { printable } from '@/lang';
import type { ChangeKind, Rename, Result, UpdateJob } from '@/types';
import type { Field, ReportContext, ReportPart, Row, Section, Source } from '../common/part';
import { isUnread, resultsIn, unreadJson, unreadRow } from '../common/results';
import { sourceJson } from '../common/sources';

const isChange = (kind: ChangeKind) => (result: Result) => result.change?.kind === kind;

const changeJson = ({ path, change }: Result) =>
  change?.kind === 'renamed' ? { from: change.path, to: path } : path;

export function updatePart(job: UpdateJob, { pages, words }: ReportContext): ReportPart {
  const { report: text, format } = words;
  const { changes, accept, output } = job;
  const results = resultsIn(pages, job.log);
  const countOf = (kind: ChangeKind) => changes?.counts[kind] ?? 0;
  // The job has its folder on the left and its manifest on the right.
  const sources: Source[] = [
    {
      kind: 'manifest',
      role: words.kind.manifest,
      ref: job.manifest,
      manifest: job.manifests.right
    },
    { kind: 'folder', role: words.kind.folder, ref: job.folder, reading: job.readings.left }
  ];

  const rowOf = (kind: ChangeKind, { path, leftSize, leftHash, change }: Result): Row => ({
    path,
    size: leftSize,
    hash: leftHash,
    label: words.change[kind],
    tone: kind === 'suspect' ? 'differ' : 'quiet',
    notes: change?.path ? [printable(text.was(change.path, 1))] : []
  });

  const renameRow = ({ from, to, files }: Rename): Row => ({
    path: to || './',
    size: null,
    hash: null,
    label: words.change.renamed,
    tone: 'quiet',
    notes: [printable(text.was(from || './', files))]
  });

  /** A renamed folder is one row, unless the job has kept only the largest of its renames. */
  async function* rowsOf(kind: ChangeKind): AsyncGenerator<Row[]> {
    const renames = (kind === 'renamed' && changes?.renames) || [];
    const covered = renames.reduce((sum, { files }) => sum + files, 0);
    if (covered > 0 && covered === countOf(kind)) yield renames.map(renameRow);
    else yield* results(countOf(kind), isChange(kind), result => rowOf(kind, result));
  }

  function headingOf(kind: ChangeKind): string {
    if (kind === 'suspect') return text.suspects;
    return output
      ? text.decided(text.changes[kind], accept.groups.includes(kind))
      : text.changes[kind];
  }

  return {
    kind: 'update',
    verdict: gradeOf(job),
    summary: null,
    sources,
    algorithms: ['SHA-256'],
    facts:
      output && job.state === 'completed'
        ? [[text.newManifest, printable(output.displayName)]]
        : [],
    totals:
      changes &&
      CHANGE_KINDS.map((kind): Field => [text.changes[kind], format.number(countOf(kind))]),
    problems: [
      ...CHANGE_KINDS.map((kind): Section => ({
        heading: headingOf(kind),
        rows: () => rowsOf(kind)
      })),
      {
        heading: text.unread,
        rows: () => results(job.counts.error, isUnread, result => unreadRow(result, words))
      }
    ],
    json: { sources: sources.map(sourceJson) },
    jsonLists: () => ({
      changes: Object.fromEntries(
        CHANGE_KINDS.map(kind => [kind, results(countOf(kind), isChange(kind), changeJson)])
      ),
      unread: results(job.counts.error, isUnread, result => unreadJson(result, words))
    })
  };
}
