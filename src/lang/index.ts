import type { Failure, FileRef, Job, Language, Note, Notice } from '@/types';
import { formats } from './common/format';
import { printable } from './common/printable';
import { say, type Sentences } from './common/sentences';
import { sentences as englishSentences } from './en/notices';
import { results as englishResults } from './en/results';
import { sentences as frenchSentences } from './fr/notices';
import { results as frenchResults } from './fr/results';
import { subjectsOf, wordingOf } from './kinds';
import { cacheLine, spanPhrase } from './kinds/readings';

export { printable, subjectsOf };

function wordsOf(language: Language, results: typeof englishResults, sentences: Sentences) {
  const format = formats[language];
  const phrases = { ...results, format };
  const title = (job: Job, nameOf = (ref: FileRef) => ref.displayName) =>
    printable(
      subjectsOf(job)
        .map(ref => nameOf(ref))
        .reduce((all, name) => results.both(all, name))
    );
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

    title,
    /** The user's label, or else the title. */
    name: (job: Job) => (job.label ? printable(job.label) : title(job)),
    /** What tells a job from the one that it follows. */
    kindName: (job: Job) =>
      job.followUp ? results.followUp[job.followUp] : results.type[job.type],
    cacheLine: (job: Job) => cacheLine(job, phrases),

    /** The verdict of a completed job, the failure of a failed one, and otherwise the state. */
    headline(job: Job, stopping: 'pause' | 'cancel' | null = null): string {
      if (job.state === 'completed')
        return [...wordingOf(job).verdict(job, phrases), spanPhrase(job, phrases)]
          .filter(Boolean)
          .join(', ');
      if (stopping === 'cancel') return results.state.cancelling;
      if (job.failure) return failureTitle(job.failure);
      if (job.state !== 'running') return results.state[job.state];
      if (stopping) return results.state.pausing;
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
