import type { Command } from 'commander';
import type { Threads } from './node/threads';

export interface Subcommand {
  /** Its arguments in words, for a usage error. */
  takes: string;
  /** Adds it to the program. Its action calls `end` with the exit status. */
  declare(program: Command, threads: Threads, end: (status: number) => void): Command;
}
