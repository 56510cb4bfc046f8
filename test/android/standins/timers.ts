/** React Native's timers, which fire only while `running`: in front, or during a headless task. */
export class Timers {
  readonly system = { setTimeout, setInterval, clearTimeout, clearInterval };
  private readonly pending = new Set();
  private readonly overdue = new Map();

  constructor(private readonly running: () => boolean) {
    Object.assign(globalThis, {
      setTimeout: this.gated(this.system.setTimeout),
      setInterval: this.gated(this.system.setInterval),
      clearTimeout: id => this.clear(id),
      clearInterval: id => this.clear(id)
    });
  }

  /** One of Android's own, which fires in the background too. */
  setSystemTimeout(action: () => void, ms: number) {
    this.pending.add(this.system.setTimeout(action, ms));
  }

  catchUp() {
    for (const [id, fire] of this.overdue) {
      if (!this.running()) return;
      this.overdue.delete(id);
      fire();
    }
  }

  uninstall() {
    for (const id of this.pending) this.clear(id);
    Object.assign(globalThis, this.system);
  }

  private gated(schedule) {
    return (callback, ms, ...args) => {
      const fire = () => callback(...args);
      const id = schedule(() => (this.running() ? fire() : this.overdue.set(id, fire)), ms);
      this.pending.add(id);
      return id;
    };
  }

  private clear(id) {
    this.system.clearTimeout(id);
    this.pending.delete(id);
    this.overdue.delete(id);
  }
}
