import { setImmediate } from "node:timers/promises";

import type { StartTimer } from "~/sync/runtime";

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** Resolves when every promise callback that needs no I/O has run. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Timers that fire only when a test advances them. One without a delay fires by itself. */
export class ManualTimers {
  elapsedMs = 0;
  /** Also holds the timers without a delay until `advance`. */
  isPaused = false;
  private readonly timers = new Set<Timer>();

  readonly startTimer: StartTimer = (callback, delayMs) => {
    const timer = { dueMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    if (delayMs === 0 && !this.isPaused) {
      queueMicrotask(() => this.timers.delete(timer) && callback());
    }
    return () => void this.timers.delete(timer);
  };

  async advance(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...this.timers].sort((first, second) => first.dueMs - second.dueMs);
      if (!timer || timer.dueMs > endMs) {
        this.elapsedMs = endMs;
        return;
      }
      this.elapsedMs = timer.dueMs;
      this.timers.delete(timer);
      timer.callback();
    }
  }
}
