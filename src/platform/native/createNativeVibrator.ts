import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { Vibrator } from '../Vibrator';

/** Android alternates off and on times. iOS reads each entry as the delay before a 400 ms pulse. */
const ALARM_PATTERN_MS = [0, 900, 600];

export function createNativeVibrator(): Vibrator {
  let isVibrating = false;

  return {
    startVibration() {
      isVibrating = true;
      Vibration.vibrate(ALARM_PATTERN_MS, true);
    },
    stopVibration() {
      isVibrating = false;
      Vibration.cancel();
    },
    playHaptic() {
      // On Android a pulse would replace the alarm pattern, which would then never resume.
      if (isVibrating) return;
      impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
    },
  };
}
