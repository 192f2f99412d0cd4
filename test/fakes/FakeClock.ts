import type { Clock } from '../../src/platform/Clock';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { settlePromises } from './settlePromises';

interface Interval {
  callback: () => void;
  intervalMs: number;
  dueAtMs: number;
}

/** Virtual time: it passes only in `advanceTime`. */
export class FakeClock implements Clock {
  /** While true, time passes but no interval fires, as on a locked Android phone. */
  areTimersSuspended = false;
  private readonly intervals = new Set<Interval>();

  constructor(private timeMs = Date.UTC(2027, 0, 10, 9, 41)) {}

  get intervalCount(): number {
    return this.intervals.size;
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const interval = { callback, intervalMs, dueAtMs: this.timeMs + intervalMs };
    this.intervals.add(interval);
    return () => this.intervals.delete(interval);
  }

  /** Fires each interval that falls due, in order, and settles promises after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    for (let next = this.findNextDue(endMs); next; next = this.findNextDue(endMs)) {
      this.timeMs = Math.max(this.timeMs, next.dueAtMs);
      next.dueAtMs = this.timeMs + next.intervalMs;
      next.callback();
      await settlePromises();
    }
    this.timeMs = endMs;
  }

  /** Moves the wall clock as the user would in system settings; intervals keep their rhythm. */
  changeSystemTime(offsetMs: number): void {
    this.timeMs += offsetMs;
    for (const interval of this.intervals) interval.dueAtMs += offsetMs;
  }

  simulateProcessDeath(): void {
    this.intervals.clear();
    this.areTimersSuspended = false;
  }

  private findNextDue(endMs: number): Interval | undefined {
    if (this.areTimersSuspended) return undefined;
    return [...this.intervals]
      .filter((interval) => interval.dueAtMs <= endMs)
      .sort((left, right) => left.dueAtMs - right.dueAtMs)[0];
  }
}
