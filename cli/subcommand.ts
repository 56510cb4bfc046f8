import type { Command } from 'commander';

export interface Subcommand {
  /** Its arguments in words, for a usage error. */
  takes: string;
  /** Adds it to the program. Its action calls `end` with the exit status. */
  declare(program: Command, end: (status: number) => void): Command;
}
