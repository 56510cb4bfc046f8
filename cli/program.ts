import { Command, CommanderError } from 'commander';
import { JobError } from '@/engine';
import { words } from '@/lang';
import { version } from '../package.json';
import { compareCommand } from './compare';
import { hashCommand } from './hash';
import type { Threads } from './node/threads';
import { hasReaderLeft } from './node/writers';
import { EXIT, messagesShown, print, Refusal, warn } from './terminal';

const EXIT_STATUS = `
Exit status:
  0  Identical, or every file hashed
  1  Differences, or files gone from an extended manifest
  2  Anything unread, malformed, conflicting, incomplete or refused`;

async function main(args: string[], threads: Threads): Promise<number> {
  let status = EXIT.clean;
  const help: string[] = [];
  const program = new Command('samesum')
    .version(version, '--version', 'Print the version')
    .helpOption('-h, --help', 'Print this help')
    .helpCommand('help [command]', 'Print a command’s options')
    .addHelpText('afterAll', EXIT_STATUS)
    .showSuggestionAfterError(false)
    .exitOverride()
    .configureOutput({ writeOut: text => help.push(text), writeErr: () => {} });
  for (const { declare, takes } of [hashCommand, compareCommand]) {
    const command = declare(program, threads, ended => (status = ended));
    command.exitOverride(error => {
      const miscounted = /\.(missing|excess)Argument/.test(error.code);
      throw miscounted ? usageError(`${command.name()} takes ${takes}`) : error;
    });
  }

  if (args.length === 0) throw usageError('no command given');
  try {
    await program.parseAsync(args, { from: 'user' });
  } catch (error) {
    if (!(error instanceof CommanderError)) throw error;
    if (error.exitCode !== 0) throw usageError(problemOf(error));
    await print(help);
  }
  return status;
}

const usageError = (problem: string) => new Refusal(`${problem}. See samesum --help.`);

const problemOf = ({ message }: CommanderError) =>
  message.replace(/^error: /, '').replace(/^unknown option/, 'Unknown option');

function reportError(error: Error): number {
  // A reader that has had enough, such as `head`, needs no message.
  if (!hasReaderLeft())
    warn(error instanceof JobError ? words.en.failure(error.failure) : error.message);
  return EXIT.error;
}

/** Runs a command line, and resolves with its exit status. */
export const run = (args: string[], threads: Threads) => main(args, threads).catch(reportError).finally(messagesShown);
