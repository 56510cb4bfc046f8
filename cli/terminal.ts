import { isatty } from 'node:tty';
import type { TextChunks } from '@/engine';
import { printable, words } from '@/lang';
import type { Activity, Progress } from '@/types';
import { interruptible } from './node/signals';
import { standardWriter } from './node/writers';

export const EXIT = { clean: 0, differences: 1, error: 2 };

/** Ends the command with one line and `EXIT.error`. */
export class Refusal extends Error {}

let messages: Promise<unknown> | undefined;

/** A message that cannot be shown is lost, and changes nothing else. */
function show(text: string): void {
  if (!messages) process.stderr.on('error', () => {});
  messages = new Promise(resolve => process.stderr.write(text, resolve));
}

export const messagesShown = async () => messages;

export const warn = (message: string) => show(`samesum: ${printable(message)}\n`);

/** Gives `write` the text, cut short with `lastLine` at a Ctrl-C. Resolves with whether it was whole. */
export async function untilInterrupted(
  text: TextChunks,
  lastLine: string,
  write: (text: TextChunks) => Promise<void>
): Promise<boolean> {
  let [interrupted, whole] = [false, true];
  async function* chunks(): AsyncGenerator<string> {
    for await (const chunk of text) {
      whole = !interrupted;
      if (!whole) return yield lastLine;
      yield chunk;
    }
  }
  await interruptible({ cancel: () => (interrupted = true) }, () => write(chunks()));
  return whole;
}

export async function print(text: TextChunks): Promise<void> {
  const writer = standardWriter();
  const whole = await untilInterrupted(
    text,
    '\nCancelled: this report is cut short.\n',
    async chunks => {
      for await (const chunk of chunks) await writer.write(Buffer.from(chunk));
    }
  );
  if (!whole) throw new Refusal('cancelled. The report is cut short.');
}

const CLEAR_LINE = '\r\x1b[K';
// Without wrapping, a long path is cut at the edge and the line can be redrawn.
const unwrapped = (text: string) => `\x1b[?7l${text}\x1b[?7h`;

export function showProgress(progress: Progress, activity: Activity): void {
  if (!isatty(2)) return;
  const { format, notification } = words.en;
  const parts = [
    progress.fraction !== null && format.percent(progress.fraction),
    notification.files(progress.filesDone, progress.filesTotal),
    activity.bytesPerSecond !== null && format.speed(activity.bytesPerSecond),
    activity.secondsLeft !== null && `${format.duration(activity.secondsLeft * 1000)} left`,
    activity.currentPath && printable(activity.currentPath)
  ];
  show(CLEAR_LINE + unwrapped(parts.filter(Boolean).join('  ')));
}

export function clearProgress(): void {
  if (isatty(2)) show(CLEAR_LINE);
}
