/** The sounds that the user can choose for engine and drift alarms. */
export const ALARM_SOUNDS = ['siren', 'horn', 'beeps'] as const;
export type AlarmSound = (typeof ALARM_SOUNDS)[number];

export type AudibleLoop = AlarmSound | 'gpsLost';

/** `silence` keeps the audio session, and with it the status tick, alive in the background. */
export type AudioLoop = AudibleLoop | 'silence';

const MINIMUM_PLAYER_VOLUME = 0.3;

/** Maps the stored `alarmVolume` (0–1) to 0.3–1, so that no setting mutes an alarm. */
export function getPlayerVolume(alarmVolume: number): number {
  return MINIMUM_PLAYER_VOLUME + alarmVolume * (1 - MINIMUM_PLAYER_VOLUME);
}
