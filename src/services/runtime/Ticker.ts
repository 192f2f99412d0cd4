import { createNanoEvents } from 'nanoevents';

import { getElapsedMs } from '../../domain/time/elapsedTime';
import type { Clock } from '../../platform/Clock';

const TICK_INTERVAL_MS = 250;

type TickListener = (nowMs: number) => void;

/**
 * Android suspends JavaScript timers in the background, so no service sets a timer. Each stores
 * its deadlines and checks them on a tick, which every kind of native event also triggers.
 */
export class Ticker {
  private readonly emitter = createNanoEvents<{ tick: TickListener }>();
  private isStarted = false;

  constructor(private readonly clock: Clock) {}

  startTicking(): void {
    this.isStarted = true;
    this.clock.startInterval(() => this.runTick(), TICK_INTERVAL_MS);
  }

  /** Does nothing before `startTicking`, while the stored deadlines are still being read. */
  runTick(): void {
    if (this.isStarted) this.emitter.emit('tick', this.clock.getTimeMs());
  }

  addTickListener(listener: TickListener): void {
    this.emitter.on('tick', listener);
  }

  /** Calls `listener` on the first tick, then on the first tick after each `intervalMs`. */
  addPeriodicListener(intervalMs: number, listener: TickListener): void {
    let lastCallMs = Number.NEGATIVE_INFINITY;
    this.addTickListener((nowMs) => {
      if (getElapsedMs(lastCallMs, nowMs) < intervalMs) return;
      lastCallMs = nowMs;
      listener(nowMs);
    });
  }
}
