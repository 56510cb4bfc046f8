import type { Cause, Failure, LineProblem, Note, Notice, OtherAlgorithm, Prompt } from '@/types';

/** A sentence for each kind of a union, so that a new kind cannot go unworded. */
export type ByKind<Union extends { kind: string }, Text = string> = {
  [Kind in Union['kind']]: (value: Union & { kind: Kind }) => Text;
};

/** A dialog, with a label for each answer that it offers. */
export interface PromptText {
  title: string;
  body: string;
  yes?: string;
  anyway?: string;
}

export type Questions = ByKind<Exclude<Prompt, { kind: 'problem' }>, PromptText>;

export type Causes = Record<Cause, string>;
export type LineProblems = Record<Exclude<LineProblem, OtherAlgorithm>, string>;

export interface Findings<Notices extends Notice, Failures extends Failure> {
  notice: ByKind<Notices>;
  /** What went wrong, in a few words. */
  failure: Record<Failures['kind'], string>;
  /** The particulars, and what to do next. */
  advice: ByKind<Failures>;
}

export interface Sentences extends Findings<Notice, Failure> {
  cause: Causes;
  note: ByKind<Note>;
}

export const isAlgorithm = (problem: string): problem is OtherAlgorithm => /\d/.test(problem);

export function say<Union extends { kind: string }, Text>(
  sentences: ByKind<Union, Text>,
  value: Union
): Text {
  return sentences[value.kind as Union['kind']](value);
}
