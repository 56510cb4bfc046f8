import { algorithmOf, nameOf, noticesOf } from '@/engine';
import { printable, type Words } from '@/lang';
import type { FileJob, Listed } from '@/types';

function expectation(job: FileJob, { hash, cause, path, line }: Listed, words: Words) {
  const text = words.report;
  const list = job.expected && 'list' in job.expected ? job.expected.list.displayName : null;
  const algorithm = hash && algorithmOf(hash);
  const differs = algorithm && job.findings?.digests[algorithm] !== hash;
  const isRenamed = path !== null && nameOf(path) !== nameOf(job.file.displayName);
  return [
    differs && text.field(text.expected, hash),
    list && text.field(text.list, text.lineOf(list, line)),
    path &&
      (cause
        ? `${path} ${words.cause[cause]}.`
        : text.field(isRenamed ? text.otherName : text.listedAs, path))
  ];
}

/** The whole report of a file check, which is a few lines of text. */
export function fileCheckText(job: FileJob, words: Words): string {
  const text = words.report;
  const { digests = {}, listed } = job.findings ?? {};
  return [
    text.field(job.file.displayName, words.headline(job)),
    ...Object.entries(digests).map(([algorithm, hash]) => text.field(algorithm, hash)),
    ...(listed ? expectation(job, listed, words) : []),
    ...noticesOf(job).map(words.notice),
    words.cacheLine(job)
  ]
    .map(line => (line ? `${printable(line)}\n` : ''))
    .join('');
}
