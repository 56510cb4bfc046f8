import { differencesIn, isInDoubt, leftOutCount, verdictOf } from '@/engine/verdict';
import type { CompareJob, Failure, HashJob, Job, Language, Note, Notice } from '@/types';
import { sentences as englishSentences } from './en/notices';
import { results as englishResults } from './en/results';
import { formats } from './format';
import { sentences as frenchSentences } from './fr/notices';
import { results as frenchResults } from './fr/results';
import { printable } from './printable';
import { say, type Sentences } from './sentences';

export { printable };

function wordsOf(language: Language, results: typeof englishResults, sentences: Sentences) {
  const format = formats[language];
  const { verdict } = results;
  const list = (...parts: (string | false)[]) => parts.filter(Boolean).join(', ');

  function compareVerdict(job: CompareJob): string {
    const { counts, unchangedSince } = job;
    const errors = counts.error > 0 && verdict.errors(counts.error);
    const leftOut = leftOutCount(job) > 0 && verdict.leftOut(leftOutCount(job));
    switch (verdictOf(job)) {
      case 'identical':
        return list(
          unchangedSince === null
            ? verdict.identical
            : verdict.unchangedSince(format.date(unchangedSince)),
          leftOut
        );
      case 'different':
        return list(verdict.differences(differencesIn(counts)), errors, leftOut);
      default:
        return list(
          errors || counts.match > 0 ? verdict.unproven : verdict.nothingCompared,
          errors,
          leftOut
        );
    }
  }

  function hashVerdict(job: HashJob): string {
    const { counts } = job;
    const gone = counts.rightOnly > 0 && verdict.gone(counts.rightOnly);
    if (counts.error > 0) return list(verdict.incomplete, verdict.skipped(counts.error), gone);
    return list(isInDoubt(job) ? verdict.unproven : results.state.completed, gone);
  }

  const failureTitle = (failure: Failure) => sentences.failure[failure.kind];
  const failureAdvice = (failure: Failure) => printable(say(sentences.advice, failure));

  return {
    ...results,
    language,
    format,
    cause: sentences.cause,
    /** A phrase in lower case, to follow a path. */
    note: (note: Note) => printable(say(sentences.note, note)),
    notice: (notice: Notice) => printable(say(sentences.notice, notice)),
    failureTitle,
    failureAdvice,
    failure: (failure: Failure) =>
      `${failureTitle(failure).replace(/\.?$/, '.')} ${failureAdvice(failure)}`,

    title: (job: Job) =>
      printable(
        job.type === 'hash'
          ? job.source.displayName
          : results.both(job.left.ref.displayName, job.right.ref.displayName)
      ),

    /** The verdict of a completed job, the failure of a failed one, and otherwise the state. */
    headline(job: Job, stopping: 'pause' | 'cancel' | null = null): string {
      if (job.state === 'completed')
        return job.type === 'hash' ? hashVerdict(job) : compareVerdict(job);
      if (job.failure) return failureTitle(job.failure);
      if (job.state !== 'running') return results.state[job.state];
      if (stopping) return results.state[stopping === 'pause' ? 'pausing' : 'cancelling'];
      return results.running[job.type];
    }
  };
}

/** Jobs and their findings in words. Every name in what these return has been made printable. */
export const words = {
  en: wordsOf('en', englishResults, englishSentences),
  fr: wordsOf('fr', frenchResults, frenchSentences)
};

export type Words = ReturnType<typeof wordsOf>;
