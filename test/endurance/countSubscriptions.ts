import type { TestApp } from '../TestApp';

/** Everything that the app has registered with the OS and could leak. */
export function countSubscriptions({ adapters }: TestApp) {
  return {
    audioStatus: adapters.alarmPlayer.statusListeners.size,
    bluetoothState: adapters.moduleLink.stateListeners.size,
    compass: adapters.locationSource.compassListeners.size,
    fixes: adapters.locationSource.fixListeners.size,
    foregroundUpdates: adapters.locationSource.foregroundSubscriptionCount,
    intervals: adapters.clock.intervalCount,
    lifecycle: adapters.appLifecycle.listeners.size,
    link: Number(adapters.moduleLink.isSubscribed || adapters.moduleLink.pendingAttempt !== null),
    pressure: adapters.pressureSensor.listeners.size,
    scans: adapters.moduleLink.scanListeners.size,
    silenceAction: adapters.notifier.silenceListeners.size,
  };
}
