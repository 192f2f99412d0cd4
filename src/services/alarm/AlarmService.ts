import { selectAlarmLoop } from '../../domain/alarm/selectAlarmLoop';
import { type AudioLoop, getPlayerVolume } from '../../domain/alarm/sounds';
import { getElapsedMs } from '../../domain/time/elapsedTime';
import { setChangedState } from '../../store/setChangedState';
import type { ServiceContext } from '../runtime/ServiceContext';

const TEST_DURATION_MS = 4000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Keeps the player and the vibrator in the state that the stores call for. */
export class AlarmService {
  private requestedPlayback: { loop: AudioLoop; volume: number } | null = null;
  private isVibrating = false;
  private alarmStartedAtMs: number | null = null;
  private testStartedAtMs: number | null = null;

  constructor(private readonly context: ServiceContext) {
    const { stores, ticker } = context;
    // Store subscribers run synchronously, so the sound starts before any write is queued.
    stores.faults.subscribe(() => this.syncAlarm());
    stores.anchorWatch.subscribe(() => this.syncAlarm());
    stores.settings.subscribe(() => this.syncAlarm());
    stores.module.subscribe(({ isRetryDelayed }, previous) => {
      if (isRetryDelayed !== previous.isRetryDelayed) this.syncAlarm();
    });
    ticker.addTickListener((nowMs) => {
      const isTestOver =
        this.testStartedAtMs !== null &&
        getElapsedMs(this.testStartedAtMs, nowMs) >= TEST_DURATION_MS;
      if (isTestOver) this.testStartedAtMs = null;
      this.syncAlarm();
    });
  }

  startTestAlarm(): void {
    this.testStartedAtMs = this.context.clock.getTimeMs();
    this.syncAlarm();
  }

  /** Never stops a real alarm. */
  stopTestAlarm(): void {
    this.testStartedAtMs = null;
    this.syncAlarm();
  }

  /** While a deadline is pending, the silent loop supplies ticks and an active audio session. */
  private selectIdleLoop(): 'silence' | null {
    const { anchorWatch, module } = this.context.stores;
    const { monitoringStatus, isRetryDelayed } = module.getState();
    const isArmed = anchorWatch.getState().armed !== null;
    return isArmed || monitoringStatus === 'connected' || isRetryDelayed ? 'silence' : null;
  }

  private syncAlarm(): void {
    const { clock, stores } = this.context;
    const nowMs = clock.getTimeMs();
    const { alarmSound } = stores.settings.getState();
    const { currentFaults } = stores.faults.getState();
    const alarmLoop = selectAlarmLoop(currentFaults, stores.anchorWatch.getState(), alarmSound);
    // A real alarm ends the test, which would otherwise outlast Silence or an acknowledgement.
    if (alarmLoop !== null) this.testStartedAtMs = null;
    const isTestPlaying = this.testStartedAtMs !== null;
    const audibleLoop = alarmLoop ?? (isTestPlaying ? alarmSound : null);

    const isPlaybackAccepted = this.syncPlayback(audibleLoop ?? this.selectIdleLoop());
    this.syncVibration(audibleLoop !== null);

    this.alarmStartedAtMs = alarmLoop === null ? null : (this.alarmStartedAtMs ?? nowMs);
    const mayBeInaudible =
      this.alarmStartedAtMs !== null &&
      (!isPlaybackAccepted ||
        getElapsedMs(this.alarmStartedAtMs, nowMs) >= ACKNOWLEDGEMENT_TIMEOUT_MS);
    setChangedState(stores.alarm, { isTestPlaying, mayBeInaudible });
  }

  /** Returns false if the OS refused; the next tick then tries again. */
  private syncPlayback(loop: AudioLoop | null): boolean {
    const { alarmPlayer, stores } = this.context;
    const volume = getPlayerVolume(stores.settings.getState().alarmVolume);
    const requested = this.requestedPlayback;
    try {
      if (loop === null) {
        if (requested !== null) alarmPlayer.stopLoop();
      } else if (
        loop !== requested?.loop ||
        volume !== requested.volume ||
        !alarmPlayer.isPlaying()
      ) {
        alarmPlayer.playLoop(loop, volume);
      }
    } catch {
      return false;
    }
    this.requestedPlayback = loop === null ? null : { loop, volume };
    return true;
  }

  private syncVibration(shouldVibrate: boolean): void {
    // Repeated on every tick, because Android cancels a vibration when the screen turns off.
    if (shouldVibrate) this.context.vibrator.startVibration();
    else if (this.isVibrating) this.context.vibrator.stopVibration();
    this.isVibrating = shouldVibrate;
  }
}
