export interface AlarmState {
  isTestPlaying: boolean;
  /** The OS refused to play the alarm, or it has gone unanswered, as it would at media volume 0. */
  mayBeInaudible: boolean;
}

export const INITIAL_ALARM_STATE: AlarmState = { isTestPlaying: false, mayBeInaudible: false };
