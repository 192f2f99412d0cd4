import type { ServiceContext } from './runtime/ServiceContext';

/** Holds the wake lock only in the foreground, and only while the setting is on. */
export function startKeepAwake({ stores, screenWakeLock }: ServiceContext): void {
  let isHeld = false;

  function syncWakeLock(): void {
    const shouldHold = stores.app.getState().isForeground && stores.settings.getState().keepAwake;
    if (shouldHold === isHeld) return;
    isHeld = shouldHold;
    void (shouldHold ? screenWakeLock.acquireWakeLock() : screenWakeLock.releaseWakeLock());
  }

  stores.app.subscribe(syncWakeLock);
  stores.settings.subscribe(syncWakeLock);
  syncWakeLock();
}
