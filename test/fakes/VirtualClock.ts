import { least } from 'd3-array';

import type { Clock } from '../../src/platform/Clock';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';

interface Interval {
  callback: () => void;
  intervalMs: number;
  dueAtMs: number;
}

/** Time and intervals that advance only when a subclass runs them. */
export abstract class VirtualClock implements Clock {
  protected readonly intervals = new Set<Interval>();

  constructor(protected timeMs: number) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const interval = { callback, intervalMs, dueAtMs: this.timeMs + intervalMs };
    this.intervals.add(interval);
    return () => this.intervals.delete(interval);
  }

  /** Advances to the earliest interval due by `endMs` and fires it. Returns false if none is due. */
  protected fireNextInterval(endMs: number): boolean {
    const interval = least(this.intervals, ({ dueAtMs }) => dueAtMs);
    if (interval === undefined || interval.dueAtMs > endMs) return false;
    this.timeMs = Math.max(this.timeMs, interval.dueAtMs);
    interval.dueAtMs = this.timeMs + interval.intervalMs;
    interval.callback();
    return true;
  }
}
