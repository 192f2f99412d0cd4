import { settlePromises } from './settlePromises';
import { VirtualClock } from './VirtualClock';

/** The clock of the tests: time passes only in `advanceTime`. */
export class FakeClock extends VirtualClock {
  /** While true, time passes but no interval fires, as on a locked Android phone. */
  areTimersSuspended = false;

  constructor(timeMs = Date.UTC(2027, 0, 10, 9, 41)) {
    super(timeMs);
  }

  get intervalCount(): number {
    return this.intervals.size;
  }

  /** Fires each interval that falls due, in order, and settles promises after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    while (!this.areTimersSuspended && this.fireNextInterval(endMs)) await settlePromises();
    this.timeMs = endMs;
  }

  /** Shifts the system clock by `offsetMs`. Each interval keeps its remaining delay. */
  changeSystemTime(offsetMs: number): void {
    this.timeMs += offsetMs;
    for (const interval of this.intervals) interval.dueAtMs += offsetMs;
  }

  simulateProcessDeath(): void {
    this.intervals.clear();
    this.areTimersSuspended = false;
  }
}
