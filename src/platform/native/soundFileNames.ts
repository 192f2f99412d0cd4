import type { AudioLoop } from '../../domain/alarm/sounds';

/** The files in assets/sounds. Android resource names allow only a–z, 0–9 and underscores. */
export const SOUND_FILE_NAMES: Record<AudioLoop, string> = {
  siren: 'siren.wav',
  horn: 'horn.wav',
  beeps: 'beeps.wav',
  gpsLost: 'gps_lost.wav',
  silence: 'silence.wav',
};
