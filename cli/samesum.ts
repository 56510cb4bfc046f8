#!/usr/bin/env node
import { JobError } from '@/engine/failure';
import { words } from '@/lang';
import { version } from '../package.json';
import { compare } from './compare';
import { hash } from './hash';
import { codeOf } from './node/faults';
import { EXIT, print, Refusal, warn } from './terminal';

const USAGE = `Usage:
  samesum hash <folder> [options]           Write a SHA-256 manifest of a folder
  samesum compare <left> <right> [options]  Compare folders and manifests, in any combination

hash:
  -o, --output <file>      Write to a file instead of standard output
  --force                  Replace that file if it exists
  --crlf                   End lines with CRLF, which some tools reject
  --extend <manifest>      Carry over its lines, and hash only the files that it lacks

compare:
  --all                    List matching files too
  --json                   Print JSON instead of the text report
  --moved                  Pair one-sided files that have the same content
  --strip-prefix <prefix>  Take a leading folder off manifest paths (twice: left, then right)

both:
  --no-hidden              Leave out names that start with a dot
  --ignore-system          Leave out .DS_Store, Thumbs.db and the like

Exit status:
  0  Identical, or every file hashed
  1  Differences, or files gone from an extended manifest
  2  Anything unread, malformed, conflicting, incomplete or refused
`;

async function main(args: string[]): Promise<number> {
  const [command, ...rest] = args;
  const options = args.includes('--') ? args.slice(0, args.indexOf('--')) : args;
  const wantsHelp = command === 'help' || options.includes('--help') || options.includes('-h');
  if (wantsHelp || command === '--version') {
    await print([wantsHelp ? USAGE : `${version}\n`]);
    return EXIT.clean;
  }
  if (command === 'hash') return hash(rest);
  if (command === 'compare') return compare(rest);
  const problem = command === undefined ? 'no command given' : `unknown command '${command}'`;
  throw new Refusal(`${problem}. Use hash or compare, or see samesum --help.`);
}

function report(error: Error): number {
  // A reader that has had enough, such as `head`, needs no message.
  if (codeOf(error) === 'EPIPE') return EXIT.trouble;
  if (error instanceof JobError) warn(words.en.failure(error.failure));
  else if (codeOf(error)?.startsWith('ERR_PARSE_ARGS'))
    warn(`${error.message.split(/\.\s/)[0]}. See samesum --help.`);
  else warn(error.message);
  return EXIT.trouble;
}

void main(process.argv.slice(2))
  .catch(report)
  // The worker threads would keep the process alive. The empty write waits for earlier ones.
  .then(status => process.stderr.write('', () => process.exit(status)));
