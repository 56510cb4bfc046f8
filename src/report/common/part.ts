import type { PageStore } from '@/engine';
import type { Words } from '@/lang';
import type { FileRef, HashAlgorithm, ManifestFacts, Reading, Side, Status } from '@/types';

export interface ReportContext {
  pages: PageStore;
  words: Words;
  /** Whether text and JSON list the files that have no problem too. A PDF always does. */
  all: boolean;
}

/** A folder or manifest that a job read. */
export interface Source {
  /** "Left", "Backup 2". */
  role: string;
  kind: Side['kind'];
  ref: FileRef;
  reading?: Reading;
  manifest?: ManifestFacts;
  /** "Has all 1,412 files". */
  finding?: string;
}

export interface Content {
  size: number | null;
  hash: string | null;
}

/** One file. Its path is as it was found; all other text in a part is already printable. */
export interface Row extends Content {
  path: string;
  /** What was found, in a word or two. */
  label: string;
  /** The status whose colour the label takes. */
  tone: Status | 'quiet';
  notes: string[];
  /** Stands in for the size and hash when the sides disagree. */
  versions?: (Content & { role: string })[];
  /** For each place that should hold a copy, whether it does. */
  ticks?: boolean[];
}

/** It is left out, with its heading, if it has no rows. */
export interface Section {
  heading: string;
  /** A page at a time, so that a million rows need no more memory than one. */
  rows(): AsyncIterable<Row[]>;
}

export interface Remark {
  heading: string;
  lines: string[];
}

export type Field = [label: string, value: string];

/** What one kind of job puts into its reports. */
export interface ReportPart {
  kind: keyof Words['report']['title'];
  /** For scripts. */
  verdict: string;
  /** The sentence under the verdict of a completed job. */
  summary: string | null;
  sources: Source[];
  /** Empty when the job stopped before they were known. */
  algorithms: HashAlgorithm[];
  facts: Field[];
  totals?: Field[];
  remarks?: Remark[];
  problems: Section[];
  /** Stands in for the problems in text, when there are none. */
  noProblems?: string;
  /** The files that have no problem. */
  others?: Section;
  /** The kind's own JSON fields. */
  json: Record<string, unknown>;
  /** Those that come last. An async iterable of pages, at any depth, is written as one array. */
  jsonLists(): Record<string, unknown>;
}
