import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import { getElapsedMs } from '../../domain/time/elapsedTime';
import type { Vibrator } from '../Vibrator';

/** Android alternates off and on times. iOS reads each entry as the delay before a 400 ms pulse. */
const ALARM_PATTERN_MS = [0, 900, 600];
/** Two cycles of the pattern on Android. */
const RESTART_INTERVAL_MS = 3000;

export function createNativeVibrator(): Vibrator {
  let startedAtMs: number | null = null;

  return {
    startVibration() {
      // Android cancels the pattern without an event when the screen turns off, so repeated calls
      // restart it. On iOS, React Native ignores the call while its pattern runs.
      const nowMs = Date.now();
      if (startedAtMs !== null && getElapsedMs(startedAtMs, nowMs) < RESTART_INTERVAL_MS) return;
      startedAtMs = nowMs;
      Vibration.vibrate(ALARM_PATTERN_MS, true);
    },
    stopVibration() {
      startedAtMs = null;
      Vibration.cancel();
    },
    playHaptic() {
      // On Android a pulse would replace the alarm pattern.
      if (startedAtMs !== null) return;
      impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
    },
  };
}
