import { VirtualClock } from '../../../test/fakes/VirtualClock';

const REAL_TIME_INTERVAL_MS = 100;
/** React renders once for each batch, not once for each engine frame. */
const BATCH_MS = 1000;
/** Longer than any chain of promises in the services. */
const MICROTASK_TURN_COUNT = 100;

/** Stays in the current task, so that the browser does no layout or painting in between. */
async function drainMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) await Promise.resolve();
}

/** The time of the services and the simulator. It can run ahead of real time, or follow it. */
export class PreviewClock extends VirtualClock {
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    await drainMicrotasks();
    while (this.timeMs < endMs) {
      this.runUntil(Math.min(endMs, this.timeMs + BATCH_MS));
      await drainMicrotasks();
    }
  }

  followRealTime(): void {
    setInterval(() => this.runUntil(Date.now()), REAL_TIME_INTERVAL_MS);
  }

  private runUntil(endMs: number): void {
    while (this.fireNextInterval(endMs));
    this.timeMs = Math.max(this.timeMs, endMs);
  }
}
