import type { AudioLoop } from '../domain/alarm/sounds';
import type { Unsubscribe } from './Unsubscribe';

/** Plays one loop at a time, in the background and with the silent switch on. */
export interface AlarmPlayer {
  /**
   * Starts `loop` in place of any other, or resumes it. `volume` is the player gain, 0–1.
   * Throws if the OS refuses playback.
   */
  playLoop(loop: AudioLoop, volume: number): void;
  stopLoop(): void;
  /** False after `stopLoop`, after a failure, and while the OS has paused playback. */
  isPlaying(): boolean;
  /** Fires about once a second during playback, even while JavaScript timers are suspended. */
  addStatusListener(listener: () => void): Unsubscribe;
}
