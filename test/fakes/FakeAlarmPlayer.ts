import type { AudioLoop } from '../../src/domain/alarm/sounds';
import type { AlarmPlayer } from '../../src/platform/AlarmPlayer';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { ListenerSet } from './ListenerSet';

export class FakeAlarmPlayer implements AlarmPlayer {
  playingLoop: AudioLoop | null = null;
  volume = 0;
  /** When set, `playLoop` throws it. */
  playbackError: Error | null = null;
  readonly statusListeners = new ListenerSet();

  get isAlarmSounding(): boolean {
    return this.playingLoop !== null && this.playingLoop !== 'silence';
  }

  playLoop(loop: AudioLoop, volume: number): void {
    this.playingLoop = null;
    if (this.playbackError) throw this.playbackError;
    this.playingLoop = loop;
    this.volume = volume;
  }

  stopLoop(): void {
    this.playingLoop = null;
  }

  isPlaying(): boolean {
    return this.playingLoop !== null;
  }

  addStatusListener(listener: () => void): Unsubscribe {
    return this.statusListeners.addListener(listener);
  }

  /** As on a phone, only a playing loop produces status events. */
  emitStatus(): void {
    if (this.isPlaying()) this.statusListeners.emitEvent();
  }

  /** The OS pauses playback, for example for a phone call. */
  simulateInterruption(): void {
    this.playingLoop = null;
  }

  simulateProcessDeath(): void {
    this.playingLoop = null;
    this.statusListeners.removeAllListeners();
  }
}
