import type { Clock } from '../../../src/platform/Clock';
import type { Unsubscribe } from '../../../src/platform/Unsubscribe';

const RESOLUTION_MS = 100;
/** React renders once for each batch, not once for each engine frame. */
const BATCH_MS = 1000;
/** Longer than any chain of promises in the services. */
const MICROTASK_TURN_COUNT = 100;

interface Interval {
  callback: () => void;
  intervalMs: number;
  dueAtMs: number;
}

/** Stays in the current task, so that the browser does no layout or painting in between. */
async function drainMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) await Promise.resolve();
}

/** The time of the services and the simulator. It can run ahead of real time, or follow it. */
export class PreviewClock implements Clock {
  private readonly intervals = new Set<Interval>();

  constructor(private timeMs: number) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const interval = { callback, intervalMs, dueAtMs: this.timeMs + intervalMs };
    this.intervals.add(interval);
    return () => this.intervals.delete(interval);
  }

  /** Rounds `durationMs` up to a multiple of 100 ms. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.timeMs + Math.ceil(durationMs / RESOLUTION_MS) * RESOLUTION_MS;
    await drainMicrotasks();
    while (this.timeMs < endMs) {
      this.runUntil(Math.min(endMs, this.timeMs + BATCH_MS));
      await drainMicrotasks();
    }
  }

  followRealTime(): void {
    setInterval(() => this.runUntil(Date.now()), RESOLUTION_MS);
  }

  private runUntil(endMs: number): void {
    while (this.timeMs + RESOLUTION_MS <= endMs) {
      this.timeMs += RESOLUTION_MS;
      for (const interval of this.intervals) {
        if (interval.dueAtMs > this.timeMs) continue;
        interval.dueAtMs += interval.intervalMs;
        interval.callback();
      }
    }
  }
}
