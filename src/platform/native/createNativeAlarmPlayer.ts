import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createNanoEvents } from 'nanoevents';

import beepsAsset from '../../../assets/sounds/beeps.wav';
import gpsLostAsset from '../../../assets/sounds/gps_lost.wav';
import hornAsset from '../../../assets/sounds/horn.wav';
import silenceAsset from '../../../assets/sounds/silence.wav';
import sirenAsset from '../../../assets/sounds/siren.wav';
import type { AudioLoop } from '../../domain/alarm/sounds';
import type { AlarmPlayer } from '../AlarmPlayer';

const LOOP_ASSETS: Record<AudioLoop, number> = {
  siren: sirenAsset,
  horn: hornAsset,
  beeps: beepsAsset,
  gpsLost: gpsLostAsset,
  silence: silenceAsset,
};
const STATUS_INTERVAL_MS = 1000;

interface Playback {
  loop: AudioLoop;
  player: AudioPlayer;
  statusSubscription: { remove(): void };
}

export function createNativeAlarmPlayer(): AlarmPlayer {
  const events = createNanoEvents<{ status(): void }>();
  let playback: Playback | null = null;

  // `mixWithOthers` requests no Android audio focus, so another app cannot pause the alarm.
  void setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });

  function stopLoop(): void {
    if (playback === null) return;
    const { player, statusSubscription } = playback;
    playback = null;
    statusSubscription.remove();
    // `remove` only drops the player from the module's registry; `release` stops and frees it.
    player.remove();
    player.release();
  }

  function createPlayback(loop: AudioLoop): Playback {
    const player = createAudioPlayer(LOOP_ASSETS[loop], {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.loop = true;
    const statusSubscription = player.addListener('playbackStatusUpdate', (status) => {
      // A failed player ignores `play`, so the next `playLoop` must create another.
      if (status.error) stopLoop();
      // Listeners retry playback. Forwarding a failure or a pause would make that a busy loop.
      else if (status.playing) events.emit('status');
    });
    return { loop, player, statusSubscription };
  }

  return {
    playLoop(loop, volume) {
      if (playback?.loop !== loop) stopLoop();
      playback ??= createPlayback(loop);
      const { player } = playback;
      player.volume = volume;
      // On iOS each `play` re-registers the time observer, which emits another status event.
      if (!player.playing) player.play();
    },
    stopLoop,
    isPlaying: () => playback?.player.playing ?? false,
    addStatusListener: (listener) => events.on('status', listener),
  };
}
