import { Command, CommanderError } from 'commander';
import { JobError } from '@/engine';
import { words } from '@/lang';
import { version } from '../package.json';
import { checkBackupCommand } from './checkBackup';
import { checkFileCommand } from './checkFile';
import { compareCommand } from './compare';
import { hashCommand } from './hash';
import type { Threads } from './node/threads';
import { hasReaderLeft } from './node/writers';
import type { Subcommand } from './subcommand';
import { EXIT, messagesShown, print, Refusal, warn } from './terminal';
import { updateCommand } from './update';

const SUBCOMMANDS: Subcommand<object>[] = [
  hashCommand,
  compareCommand,
  checkBackupCommand,
  updateCommand,
  checkFileCommand
];

const EXIT_STATUS = `
Exit status:
  0  Identical, backed up, up to date or matching, or every file hashed
  1  Differences, missing files, or changes left unaccepted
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
  for (const { declare, takes, run } of SUBCOMMANDS) {
    const command = declare(program);
    command.action(async () => {
      status = await run(command.args, command.opts(), threads);
    });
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

const messageOf = (error: Error) =>
  error instanceof JobError
    ? words.en.failure(error.failure).replace('“Check one file”', 'samesum check-file')
    : error.message;

function reportError(error: Error): number {
  // A reader that has had enough, such as `head`, needs no message.
  if (!hasReaderLeft()) warn(messageOf(error));
  return EXIT.error;
}

/** Runs a command line, and resolves with its exit status. */
export const run = (args: string[], threads: Threads) =>
  main(args, threads).catch(reportError).finally(messagesShown);
