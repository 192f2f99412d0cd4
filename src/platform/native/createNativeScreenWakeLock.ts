import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from '../ScreenWakeLock';

const WAKE_LOCK_TAG = 'telltale-keep-screen-on';

/** On Android both calls reject while no Activity exists, and then no screen needs keeping on. */
export function createNativeScreenWakeLock(): ScreenWakeLock {
  return {
    acquireWakeLock: () => activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined),
    releaseWakeLock: () => deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined),
  };
}
