import type { Failure, FileRef, Job, Language, Note, Notice } from '@/types';
import { formats } from './common/format';
import { printable } from './common/printable';
import { say, type Sentences } from './common/sentences';
import { sentences as englishSentences } from './en/notices';
import { results as englishResults } from './en/results';
import { sentences as frenchSentences } from './fr/notices';
import { results as frenchResults } from './fr/results';
import { subjectsOf, wordingOf } from './kinds';

export { printable, subjectsOf };

function wordsOf(language: Language, results: typeof englishResults, sentences: Sentences) {
  const format = formats[language];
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

    title: (job: Job, nameOf = (ref: FileRef) => ref.displayName) =>
      printable(
        subjectsOf(job)
          .map(ref => nameOf(ref))
          .reduce((all, name) => results.both(all, name))
      ),

    /** The verdict of a completed job, the failure of a failed one, and otherwise the state. */
    headline(job: Job, stopping: 'pause' | 'cancel' | null = null): string {
      if (job.state === 'completed')
        return wordingOf(job)
          .verdict(job, { ...results, format })
          .filter(Boolean)
          .join(', ');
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
