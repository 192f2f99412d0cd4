import type { RawFix } from '../../src/domain/navigation/fix';
import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import type { BackgroundLocationMode, LocationSource } from '../../src/platform/LocationSource';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { ListenerSet } from './ListenerSet';

export class FakeLocationSource implements LocationSource {
  /** Survives process death, as the OS's registration of the location task does. */
  backgroundMode: BackgroundLocationMode | null = null;
  foregroundSubscriptionCount = 0;
  /** When set, `startBackgroundUpdates` rejects with it. */
  backgroundStartError: Error | null = null;
  readonly fixListeners = new ListenerSet<RawFix[], Promise<void>>();
  readonly compassListeners = new ListenerSet<number>();

  constructor(private readonly appLifecycle: AppLifecycle) {}

  addFixListener(listener: (fixes: RawFix[]) => Promise<void>): Unsubscribe {
    return this.fixListeners.addListener(listener);
  }

  async startForegroundUpdates(): Promise<Unsubscribe> {
    this.foregroundSubscriptionCount += 1;
    return () => {
      this.foregroundSubscriptionCount -= 1;
    };
  }

  async startBackgroundUpdates(mode: BackgroundLocationMode): Promise<void> {
    if (this.backgroundStartError) throw this.backgroundStartError;
    if (!this.appLifecycle.isForeground()) {
      throw new Error(`Cannot start location updates in the background: mode=${mode}`);
    }
    this.backgroundMode = mode;
  }

  async stopBackgroundUpdates(): Promise<void> {
    this.backgroundMode = null;
  }

  async startCompassUpdates(listener: (headingDeg: number) => void): Promise<Unsubscribe> {
    return this.compassListeners.addListener(listener);
  }

  /** Delivers one batch, if the app runs updates that would produce it. */
  async emitFixes(fixes: RawFix[]): Promise<void> {
    const hasForegroundUpdates =
      this.foregroundSubscriptionCount > 0 && this.appLifecycle.isForeground();
    if (hasForegroundUpdates || this.backgroundMode !== null) {
      await Promise.all(this.fixListeners.emitEvent(fixes));
    }
  }

  emitCompassHeading(headingDeg: number): void {
    this.compassListeners.emitEvent(headingDeg);
  }

  simulateProcessDeath(): void {
    this.foregroundSubscriptionCount = 0;
    this.fixListeners.removeAllListeners();
    this.compassListeners.removeAllListeners();
  }
}
