/** Wakes whoever waits at that moment. Waiters check their own condition in a loop. */
export class Signal {
  private waiters: (() => void)[] = [];

  wait(): Promise<void> {
    return new Promise(resolve => this.waiters.push(resolve));
  }

  fire(): void {
    if (this.waiters.length === 0) return;
    for (const wake of this.waiters.splice(0)) wake();
  }
}
