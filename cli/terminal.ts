import { isatty } from 'node:tty';
import type { TextChunks } from '@/engine';
import { printable, words } from '@/lang';
import type { Activity, Progress } from '@/types';

export const EXIT = { clean: 0, differences: 1, error: 2 };

/** Ends the command with one line and `EXIT.error`. */
export class Refusal extends Error {}

export const warn = (message: string) =>
  void process.stderr.write(`samesum: ${printable(message)}\n`);

export async function print(text: TextChunks): Promise<void> {
  // The write's callback gets the same error.
  process.stdout.on('error', () => {});
  for await (const chunk of text) {
    await new Promise<void>((resolve, reject) => {
      process.stdout.write(chunk, error => (error ? reject(error) : resolve()));
    });
  }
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
  process.stderr.write(CLEAR_LINE + unwrapped(parts.filter(Boolean).join('  ')));
}

export function clearProgress(): void {
  if (isatty(2)) process.stderr.write(CLEAR_LINE);
}
