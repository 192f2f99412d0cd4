import { encodeDynamicSentence, encodeRapidSentence } from '../dev/simulator/encodeFrame';
import type { RawFix } from '../src/domain/navigation/fix';
import { type Coordinate, offsetCoordinate } from '../src/domain/navigation/geodesy';
import { SECOND_MS } from '../src/domain/time/elapsedTime';
import { createServices, type Services } from '../src/services/createServices';
import {
  createFakeAdapters,
  type FakeAdapters,
  simulateProcessDeath,
} from './fakes/createFakeAdapters';
import { settlePromises } from './fakes/settlePromises';

/** The default coordinate of `sendFix`. */
export const ORIGIN: Coordinate = { lat: 43.05, lon: 6.2 };

export function getCoordinateNorthOfOrigin(distanceM: number): Coordinate {
  return offsetCoordinate(ORIGIN, 0, distanceM);
}

async function launchServices(adapters: FakeAdapters): Promise<Services> {
  const services = createServices(adapters);
  await services.launchCompletion;
  await settlePromises();
  return services;
}

/** The real services on fakes, with the actions of a skipper, a boat and the OS. */
export class TestApp {
  private constructor(
    readonly adapters: FakeAdapters,
    public services: Services,
  ) {}

  static async launchApp(adapters = createFakeAdapters()): Promise<TestApp> {
    return new TestApp(adapters, await launchServices(adapters));
  }

  /** Kills the process and starts a new one on the same storage. */
  async restartApp(launchedBy: 'user' | 'os' = 'user'): Promise<void> {
    await settlePromises();
    simulateProcessDeath(this.adapters);
    this.adapters.appLifecycle.setForeground(launchedBy === 'user');
    this.services = await launchServices(this.adapters);
  }

  /** Moves the app to the background and suspends its timers, as Android does. */
  async lockPhone(): Promise<void> {
    await settlePromises();
    this.adapters.appLifecycle.setForeground(false);
    this.adapters.clock.areTimersSuspended = true;
    await settlePromises();
  }

  async unlockPhone(): Promise<void> {
    this.adapters.clock.areTimersSuspended = false;
    this.adapters.appLifecycle.setForeground(true);
    await settlePromises();
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.adapters.clock.advanceTime(durationMs);
  }

  /** Like `advanceTime`, with the status event that a playing loop emits each second. */
  async advanceTimeWithAudioTicks(durationMs: number): Promise<void> {
    await this.repeatEverySecond(durationMs, () => this.adapters.alarmPlayer.emitStatus());
  }

  /** Advances time by `durationMs`, and runs `action` at the end of each second. */
  async repeatEverySecond(durationMs: number, action: () => unknown): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
      await this.advanceTime(SECOND_MS);
      await action();
      await settlePromises();
    }
  }

  /** Scans, and connects to the first module found. */
  async connectModule(): Promise<void> {
    const { module, scan, stores } = this.services;
    scan.startScan();
    const [discoveredModule] = stores.scan.getState().discoveredModules;
    scan.stopScan();
    if (discoveredModule === undefined) throw new Error('The scan found no module');
    module.connectModule(discoveredModule);
    await settlePromises();
  }

  /** Sends `text` in 20-byte notifications. */
  async sendText(text: string): Promise<void> {
    this.adapters.moduleLink.sendText(text);
    await settlePromises();
  }

  sendRapidFrame(values: Parameters<typeof encodeRapidSentence>[0]): Promise<void> {
    return this.sendText(encodeRapidSentence(values));
  }

  sendDynamicFrame(values: Parameters<typeof encodeDynamicSentence>[0]): Promise<void> {
    return this.sendText(encodeDynamicSentence(values));
  }

  /** Delivers one fix; by default a stationary one at `ORIGIN`, accurate to 5 m, stamped now. */
  async sendFix(values: Partial<RawFix> = {}): Promise<void> {
    await this.sendFixBatch([values]);
  }

  /** Delivers the fixes in one batch, each with the defaults of `sendFix`. */
  async sendFixBatch(batch: Partial<RawFix>[]): Promise<void> {
    const timestampMs = this.adapters.clock.getTimeMs();
    const defaults = { ...ORIGIN, timestampMs, speedMs: 0, headingDeg: null, accuracyM: 5 };
    await this.adapters.locationSource.emitFixes(batch.map((fix) => ({ ...defaults, ...fix })));
    await settlePromises();
  }

  acknowledgeFaults(): void {
    const { faults, stores } = this.services;
    for (const { id } of stores.faults.getState().currentFaults) faults.acknowledgeFault(id);
  }
}
