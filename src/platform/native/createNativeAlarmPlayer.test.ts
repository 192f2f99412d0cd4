import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createNativeAlarmPlayer } from './createNativeAlarmPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

type StatusListener = (status: { playing: boolean; error: string | null }) => void;

class MockAudioPlayer {
  playing = false;
  loop = false;
  volume = 1;
  isReleased = false;
  private hasFailed = false;
  private listener: StatusListener | null = null;

  play = jest.fn(() => {
    this.playing = !this.hasFailed;
  });
  remove = jest.fn();

  release(): void {
    this.playing = false;
    this.isReleased = true;
  }

  addListener(_eventName: string, listener: StatusListener) {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  emitStatus(playing: boolean, error: string | null = null): void {
    this.playing = playing;
    this.hasFailed ||= error !== null;
    this.listener?.({ playing, error });
  }
}

function createHarness() {
  const players: MockAudioPlayer[] = [];
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    players.push(new MockAudioPlayer());
    return players.at(-1) as never;
  });
  const alarmPlayer = createNativeAlarmPlayer();
  const statusListener = jest.fn();
  alarmPlayer.addStatusListener(statusListener);
  return { alarmPlayer, players, statusListener };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

it('enables playback in the background and in silent mode, without audio focus', () => {
  createHarness();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('loops the sound at the given volume', () => {
  const { alarmPlayer, players } = createHarness();

  alarmPlayer.playLoop('siren', 0.6);

  expect(players).toMatchObject([{ playing: true, loop: true, volume: 0.6 }]);
});

it('keeps the iOS audio session active between loops', () => {
  createHarness().alarmPlayer.playLoop('silence', 1);

  expect(jest.mocked(createAudioPlayer).mock.calls[0][1]).toMatchObject({
    keepAudioSessionActive: true,
  });
});

it('releases the previous player when the loop changes', () => {
  const { alarmPlayer, players } = createHarness();
  alarmPlayer.playLoop('silence', 1);

  alarmPlayer.playLoop('horn', 1);

  expect(players).toMatchObject([{ isReleased: true }, { playing: true }]);
});

it('does not call play again for a loop that is playing', () => {
  const { alarmPlayer, players } = createHarness();
  alarmPlayer.playLoop('siren', 1);

  alarmPlayer.playLoop('siren', 0.5);

  expect(players[0].play).toHaveBeenCalledTimes(1);
});

it('is not playing after stopLoop', () => {
  const { alarmPlayer } = createHarness();
  alarmPlayer.playLoop('siren', 1);

  alarmPlayer.stopLoop();

  expect(alarmPlayer.isPlaying()).toBe(false);
});

it('is not playing while the OS has paused playback', () => {
  const { alarmPlayer, players } = createHarness();
  alarmPlayer.playLoop('siren', 1);
  players[0].emitStatus(true);

  players[0].emitStatus(false);

  expect(alarmPlayer.isPlaying()).toBe(false);
});

it('counts a player that is still loading as playing', () => {
  const { alarmPlayer, players } = createHarness();
  alarmPlayer.playLoop('siren', 1);

  players[0].emitStatus(false);

  expect(alarmPlayer.isPlaying()).toBe(true);
});

it('is not playing after 2 s without a playing status', () => {
  const { alarmPlayer } = createHarness();
  alarmPlayer.playLoop('siren', 1);

  jest.advanceTimersByTime(2000);

  expect(alarmPlayer.isPlaying()).toBe(false);
});

it('answers isPlaying without reading the native player', () => {
  const { alarmPlayer, players } = createHarness();
  alarmPlayer.playLoop('siren', 1);
  const readPlaying = jest.fn();
  Object.defineProperty(players[0], 'playing', { get: readPlaying });

  alarmPlayer.isPlaying();

  expect(readPlaying).not.toHaveBeenCalled();
});

it('resumes the same player after a pause by the OS', () => {
  const { alarmPlayer, players } = createHarness();
  alarmPlayer.playLoop('siren', 1);
  players[0].emitStatus(false);

  alarmPlayer.playLoop('siren', 1);

  expect(players).toMatchObject([{ playing: true }]);
});

describe('after a load failure', () => {
  const expectedMessage = 'Playback failed: loop=siren, error=Source error';

  function createFailedHarness() {
    const harness = createHarness();
    harness.alarmPlayer.playLoop('siren', 1);
    harness.players[0].emitStatus(false, 'Source error');
    return harness;
  }

  function createReloadingHarness() {
    const harness = createFailedHarness();
    jest.advanceTimersByTime(1000);
    expect(() => harness.alarmPlayer.playLoop('siren', 1)).toThrow(expectedMessage);
    return harness;
  }

  it('throws without creating a player during the first second', () => {
    const { alarmPlayer, players } = createFailedHarness();

    expect(() => alarmPlayer.playLoop('siren', 1)).toThrow(expectedMessage);
    expect(players).toHaveLength(1);
  });

  it('replaces the player after 1 s', () => {
    const { players } = createReloadingHarness();

    expect(players).toMatchObject([{ isReleased: true }, { playing: true }]);
  });

  it('is not playing while the replacement loads', () => {
    expect(createReloadingHarness().alarmPlayer.isPlaying()).toBe(false);
  });

  it('is playing once the replacement reports playback', () => {
    const { alarmPlayer, players } = createReloadingHarness();

    players[1].emitStatus(true);

    expect(alarmPlayer.isPlaying()).toBe(true);
  });

  it('starts a different loop at once', () => {
    const { alarmPlayer } = createFailedHarness();

    alarmPlayer.playLoop('gpsLost', 1);

    expect(alarmPlayer.isPlaying()).toBe(true);
  });
});

it('throws when the OS refuses playback', () => {
  const { alarmPlayer, players } = createHarness();
  alarmPlayer.playLoop('siren', 1);
  players[0].emitStatus(false);
  players[0].play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  expect(() => alarmPlayer.playLoop('siren', 1)).toThrow('Session activation failed');
});

it('forwards status events only during playback', () => {
  const { alarmPlayer, players, statusListener } = createHarness();
  alarmPlayer.playLoop('siren', 1);

  players[0].emitStatus(true);
  players[0].emitStatus(false);
  players[0].emitStatus(false, 'Source error');

  expect(statusListener).toHaveBeenCalledTimes(1);
});
