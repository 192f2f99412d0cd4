import type { AudioLoop } from '../../../src/domain/alarm/sounds';
import type { AlarmPlayer } from '../../../src/platform/AlarmPlayer';
import { createNativeAlarmPlayer } from '../../../src/platform/native/createNativeAlarmPlayer';
import type { Unsubscribe } from '../../../src/platform/Unsubscribe';

/** The app's expo-audio player, under the browser's rule that sound needs a click first. */
export class BrowserAlarmPlayer implements AlarmPlayer {
  private requestedLoop: AudioLoop | null = null;
  private readonly player = createNativeAlarmPlayer();

  constructor() {
    // A browser rejects play() if the loop changes before it has loaded, and expo-audio drops the promise.
    window.addEventListener('unhandledrejection', (event) => {
      if (event.reason instanceof DOMException && event.reason.name === 'AbortError') {
        event.preventDefault();
      }
    });
  }

  get isAlarmSounding(): boolean {
    return this.isPlaying() && this.requestedLoop !== 'silence';
  }

  playLoop(loop: AudioLoop, volume: number): void {
    // The services retry a refused playback at each tick.
    if (!navigator.userActivation.hasBeenActive) {
      throw new Error(`The browser blocks audio until the first click: loop=${loop}`);
    }
    this.requestedLoop = loop;
    this.player.playLoop(loop, volume);
  }

  stopLoop(): void {
    this.player.stopLoop();
  }

  isPlaying(): boolean {
    return this.player.isPlaying();
  }

  addStatusListener(listener: () => void): Unsubscribe {
    return this.player.addStatusListener(listener);
  }
}
