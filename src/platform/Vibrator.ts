/** No method throws: a phone without a vibration motor ignores the call. */
export interface Vibrator {
  /** Repeats the alarm pattern until `stopVibration`. May be called again on every tick. */
  startVibration(): void;
  stopVibration(): void;
  /** One short pulse that confirms an action such as arm, silence or acknowledge. */
  playHaptic(): void;
}
