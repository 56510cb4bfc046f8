import type { Command } from 'commander';
import type { Threads } from './node/threads';

export interface Subcommand<Options> {
  /** Its arguments in words, for a usage error. */
  takes: string;
  /** Adds its name, arguments and options to the program. */
  declare(program: Command): Command;
  /** Resolves with the exit status. */
  run(args: string[], options: Options, threads: Threads): Promise<number>;
}
