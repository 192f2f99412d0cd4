import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { createNanoEvents } from 'nanoevents';

import beepsAsset from '../../../assets/sounds/beeps.wav';
import gpsLostAsset from '../../../assets/sounds/gps_lost.wav';
import hornAsset from '../../../assets/sounds/horn.wav';
import silenceAsset from '../../../assets/sounds/silence.wav';
import sirenAsset from '../../../assets/sounds/siren.wav';
import type { AudioLoop } from '../../domain/alarm/sounds';
import { getElapsedMs } from '../../domain/time/elapsedTime';
import type { AlarmPlayer } from '../AlarmPlayer';

const LOOP_ASSETS: Record<AudioLoop, number> = {
  siren: sirenAsset,
  horn: hornAsset,
  beeps: beepsAsset,
  gpsLost: gpsLostAsset,
  silence: silenceAsset,
};
const STATUS_INTERVAL_MS = 1000;
/** Playback counts as stopped this long after the last `play` call or playing status. */
const STATUS_TIMEOUT_MS = 2000;
const RELOAD_INTERVAL_MS = 1000;

interface Playback {
  loop: AudioLoop;
  player: AudioPlayer;
  statusSubscription: { remove(): void };
  /** A `starting` player also reports `playing: false`, which is then not a pause. */
  state: 'starting' | 'playing' | 'paused';
  stateTimeMs: number;
}

interface LoadFailure {
  loop: AudioLoop;
  error: Error;
  attemptedAtMs: number;
}

export function createNativeAlarmPlayer(): AlarmPlayer {
  const events = createNanoEvents<{ status(): void }>();
  let playback: Playback | null = null;
  /** Kept through the reloads, until the loop plays or is no longer requested. */
  let loadFailure: LoadFailure | null = null;

  // `mixWithOthers` requests no Android audio focus, so another app cannot pause the alarm.
  void setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });

  function releasePlayback(): void {
    if (playback === null) return;
    const { player, statusSubscription } = playback;
    playback = null;
    statusSubscription.remove();
    // `remove` only drops the player from the module's registry; `release` stops and frees it.
    player.remove();
    player.release();
  }

  function setPlaybackState(state: Playback['state']): void {
    if (playback !== null) playback = { ...playback, state, stateTimeMs: Date.now() };
  }

  function handleStatus(loop: AudioLoop, status: AudioStatus): void {
    if (status.error) {
      // A failed player ignores `play`, so the next attempt must create another.
      releasePlayback();
      const error = new Error(`Playback failed: loop=${loop}, error=${status.error}`);
      loadFailure = { loop, error, attemptedAtMs: Date.now() };
    } else if (status.playing) {
      loadFailure = null;
      setPlaybackState('playing');
      // Listeners retry playback. Forwarding a failure or a pause would make that a busy loop.
      events.emit('status');
    } else if (playback?.state === 'playing') {
      setPlaybackState('paused');
    }
  }

  function createPlayback(loop: AudioLoop): Playback {
    const player = createAudioPlayer(LOOP_ASSETS[loop], {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.loop = true;
    const statusSubscription = player.addListener('playbackStatusUpdate', (status) =>
      handleStatus(loop, status),
    );
    return { loop, player, statusSubscription, state: 'paused', stateTimeMs: Date.now() };
  }

  function startPlayback(loop: AudioLoop, volume: number): void {
    if (playback?.loop !== loop) releasePlayback();
    playback ??= createPlayback(loop);
    const { player } = playback;
    player.volume = volume;
    if (player.playing) {
      setPlaybackState('playing');
    } else {
      // Only when needed: on iOS each `play` re-registers the time observer, which emits a status.
      player.play();
      setPlaybackState('starting');
    }
  }

  return {
    playLoop(loop, volume) {
      if (loadFailure?.loop !== loop) {
        loadFailure = null;
        startPlayback(loop, volume);
        return;
      }
      // Loading fails asynchronously, so the calls that follow it report the failure.
      if (getElapsedMs(loadFailure.attemptedAtMs, Date.now()) >= RELOAD_INTERVAL_MS) {
        loadFailure.attemptedAtMs = Date.now();
        startPlayback(loop, volume);
      }
      throw loadFailure.error;
    },
    stopLoop() {
      loadFailure = null;
      releasePlayback();
    },
    // Derived from status events: on Android, reading `player.playing` blocks on the main thread.
    isPlaying: () =>
      loadFailure === null &&
      playback !== null &&
      playback.state !== 'paused' &&
      getElapsedMs(playback.stateTimeMs, Date.now()) < STATUS_TIMEOUT_MS,
    addStatusListener: (listener) => events.on('status', listener),
  };
}
