import { createNanoEvents } from 'nanoevents';

import {
  acceptFix,
  type Fix,
  FIX_TIMEOUT_MS,
  getFixTimeMs,
  isFixTimeCurrent,
  type RawFix,
} from '../../domain/navigation/fix';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { PositionState } from '../../store/positionState';
import { setChangedState } from '../../store/setChangedState';
import { AsyncSubscription } from '../runtime/AsyncSubscription';
import { RETRY_INTERVAL_MS, type ServiceContext } from '../runtime/ServiceContext';
import { getRequiredBackgroundMode } from './getRequiredBackgroundMode';

/** Filters the fixes from the OS, and distributes the accepted ones to every consumer. */
export class PositionService {
  private readonly emitter = createNanoEvents<{ fix: (fix: Fix) => void }>();
  private readonly foregroundUpdates = new AsyncSubscription(() => this.startForegroundUpdates());
  private readonly compassUpdates = new AsyncSubscription(() =>
    this.context.locationSource.startCompassUpdates((compassHeadingDeg) =>
      this.context.stores.position.setState({ compassHeadingDeg }),
    ),
  );
  private compassRequestCount = 0;
  private updatesStartedAtMs: number | null = null;
  private latestFixTimeMs = Number.NEGATIVE_INFINITY;
  /** Fixes stamped earlier come from the OS's cache, from before the subscription. */
  private cacheCutoffMs = Number.NEGATIVE_INFINITY;

  constructor(private readonly context: ServiceContext) {
    const { stores, ticker } = context;
    stores.app.subscribe(() => this.syncSubscriptions());
    stores.permissions.subscribe(() => this.syncSubscriptions());
    ticker.addPeriodicListener(RETRY_INTERVAL_MS, () => this.syncSubscriptions());
    ticker.addTickListener((nowMs) =>
      setChangedState(stores.position, { fixStatus: this.getFixStatus(nowMs) }),
    );
  }

  addFixListener(listener: (fix: Fix) => void): void {
    this.emitter.on('fix', listener);
  }

  /** The compass runs only while a screen holds a request. */
  requestCompass(): Unsubscribe {
    this.compassRequestCount += 1;
    this.syncSubscriptions();
    return () => {
      this.compassRequestCount -= 1;
      this.syncSubscriptions();
    };
  }

  receiveFixes(rawFixes: RawFix[]): void {
    const { clock, stores, ticker } = this.context;
    const nowMs = clock.getTimeMs();
    const sortedFixes = rawFixes
      .filter(({ timestampMs }) => !this.isCachedFix(timestampMs, nowMs))
      .sort((left, right) => left.timestampMs - right.timestampMs);
    for (const rawFix of sortedFixes) {
      const fix = acceptFix(rawFix, stores.position.getState().latestFix, nowMs);
      if (fix === null) continue;
      this.latestFixTimeMs = getFixTimeMs(fix, nowMs);
      stores.position.setState({ latestFix: fix, fixStatus: this.getFixStatus(nowMs) });
      this.emitter.emit('fix', fix);
    }
    // The tick comes last, so that a delayed batch is evaluated before the GPS timeout.
    ticker.runTick();
  }

  private isCachedFix(timestampMs: number, nowMs: number): boolean {
    // A cutoff in the future means that the system clock was set back.
    return timestampMs < this.cacheCutoffMs && this.cacheCutoffMs <= nowMs;
  }

  private getFixStatus(nowMs: number): PositionState['fixStatus'] {
    if (isFixTimeCurrent(this.latestFixTimeMs, nowMs)) return 'current';
    const isStarting =
      this.updatesStartedAtMs === null || isFixTimeCurrent(this.updatesStartedAtMs, nowMs);
    return isStarting ? 'waiting' : 'lost';
  }

  private startForegroundUpdates(): Promise<Unsubscribe> {
    const nowMs = this.context.clock.getTimeMs();
    const isFirstStart = this.updatesStartedAtMs === null;
    // While background updates run, older fixes are late deliveries rather than cached ones.
    if (isFirstStart || getRequiredBackgroundMode(this.context) !== 'navigation') {
      this.cacheCutoffMs = nowMs - FIX_TIMEOUT_MS;
    }
    this.updatesStartedAtMs = nowMs;
    return this.context.locationSource.startForegroundUpdates();
  }

  private syncSubscriptions(): void {
    const { app, permissions, position } = this.context.stores;
    const { isForeground, isRestored } = app.getState();
    const { location, isLocationServiceEnabled } = permissions.getState();
    const canRun = isRestored && isForeground && location === 'granted' && isLocationServiceEnabled;
    this.foregroundUpdates.setEnabled(canRun);

    const needsCompass = canRun && this.compassRequestCount > 0;
    this.compassUpdates.setEnabled(needsCompass);
    if (!needsCompass) setChangedState(position, { compassHeadingDeg: null });
  }
}
