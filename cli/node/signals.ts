const SIGNALS = [
  'SIGINT',
  'SIGTERM',
  'SIGHUP',
  'SIGQUIT',
  'SIGALRM',
  'SIGUSR2',
  'SIGXCPU'
] as const;

/** `npx` and `timeout` pass on a signal that the process has had already. */
const ECHO_MS = 200;

export interface Interruption {
  /** Asks the work to end in good order. */
  cancel(): void;
  /** Runs just before a second signal ends the process. */
  cleanUp?(): void;
}

let innermost: (Interruption & { cancelled: boolean }) | null = null;
let lastSignalAt = -Infinity;

function onSignal(signal: NodeJS.Signals): void {
  if (!innermost || performance.now() - lastSignalAt < ECHO_MS) return;
  lastSignalAt = performance.now();
  if (innermost.cancelled) {
    innermost.cleanUp?.();
    process.off(signal, onSignal).kill(process.pid, signal);
  } else {
    innermost.cancelled = true;
    innermost.cancel();
  }
}

/** While `work` runs, Ctrl-C and its like cancel it, and a second one ends the process. */
export async function interruptible<Value>(
  interruption: Interruption,
  work: () => Promise<Value>
): Promise<Value> {
  const outer = innermost;
  innermost = { ...interruption, cancelled: false };
  if (!outer) for (const signal of SIGNALS) process.on(signal, onSignal);
  try {
    return await work();
  } finally {
    innermost = outer;
    if (!outer) for (const signal of SIGNALS) process.off(signal, onSignal);
  }
}
