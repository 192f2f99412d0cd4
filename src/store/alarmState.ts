export interface AlarmState {
  isTestPlaying: boolean;
  /** An audible loop should be playing, but the OS refused it. */
  hasPlaybackFailed: boolean;
}

export const INITIAL_ALARM_STATE: AlarmState = { isTestPlaying: false, hasPlaybackFailed: false };
