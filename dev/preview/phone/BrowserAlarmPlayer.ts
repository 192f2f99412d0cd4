import type { AudioLoop } from '../../../src/domain/alarm/sounds';
import type { AlarmPlayer } from '../../../src/platform/AlarmPlayer';
import { createNativeAlarmPlayer } from '../../../src/platform/native/createNativeAlarmPlayer';
import type { Unsubscribe } from '../../../src/platform/Unsubscribe';
import { trackAudioElements } from './trackAudioElements';

/** The app's expo-audio player, under the browser's rule that sound needs a click first. */
export class BrowserAlarmPlayer implements AlarmPlayer {
  private readonly player = createNativeAlarmPlayer();
  private readonly audioElements = trackAudioElements();

  constructor() {
    // A browser rejects play() if the loop changes before it has loaded, and expo-audio drops the promise.
    window.addEventListener('unhandledrejection', (event) => {
      if (event.reason instanceof DOMException && event.reason.name === 'AbortError') {
        event.preventDefault();
      }
    });
  }

  /** True from the start of an alarm, while its file may still be loading. */
  get isAlarmSounding(): boolean {
    return this.getSoundingElements().length > 0;
  }

  /** True once the browser has decoded and played a part of the sounding alarm. */
  get hasAlarmPlayed(): boolean {
    return this.getSoundingElements().some(({ played }) => played.length > 0);
  }

  playLoop(loop: AudioLoop, volume: number): void {
    // The services retry a refused playback at each tick.
    if (!navigator.userActivation.hasBeenActive) {
      throw new Error(`The browser blocks audio until the first click: loop=${loop}`);
    }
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

  /** `isPlaying` cannot replace this: in a browser, expo-audio reports a pause at each loop start. */
  private getSoundingElements(): HTMLAudioElement[] {
    return this.audioElements.filter(
      ({ paused, error, src }) => !paused && error === null && !src.includes('/silence.'),
    );
  }
}
