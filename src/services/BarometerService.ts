import {
  deletePressureReadingsBefore,
  insertPressureReading,
  readPressureReadings,
} from '../database/pressureRepository';
import {
  PRESSURE_CHART_DURATION_MS,
  PRESSURE_RETENTION_MS,
  PRESSURE_SAMPLE_INTERVAL_MS,
} from '../domain/barometer/pressure';
import { getElapsedMs } from '../domain/time/elapsedTime';
import { appendToSeries } from '../domain/time/timeSeries';
import type { Unsubscribe } from '../platform/Unsubscribe';
import { setChangedState } from '../store/setChangedState';
import type { ServiceContext } from './runtime/ServiceContext';

const FIRST_READING_TIMEOUT_MS = 10_000;
const STALE_READING_TIMEOUT_MS = 2 * PRESSURE_SAMPLE_INTERVAL_MS;

/** Samples the pressure sensor while the app is in the foreground. */
export class BarometerService {
  private subscription: { startedAtMs: number; unsubscribe: Unsubscribe } | null = null;

  constructor(private readonly context: ServiceContext) {}

  async startSampling(): Promise<void> {
    const { pressureSensor, stores, ticker } = this.context;
    if (!(await pressureSensor.isAvailable().catch(() => false))) {
      stores.barometer.setState({ sensorStatus: 'unavailable' });
      return;
    }
    stores.app.subscribe(() => this.syncSubscription());
    stores.permissions.subscribe(() => this.syncSubscription());
    ticker.addTickListener(() => this.updateSensorStatus());
    this.syncSubscription();
  }

  async loadReadings(): Promise<void> {
    const { clock, database, stores } = this.context;
    const nowMs = clock.getTimeMs();
    const storedReadings = await database.runTask((connection) =>
      readPressureReadings(connection, nowMs - PRESSURE_CHART_DURATION_MS, nowMs),
    );
    stores.barometer.setState(({ readings }) => {
      const firstKnownMs = readings[0]?.timestampMs ?? Number.POSITIVE_INFINITY;
      const olderReadings = storedReadings.filter(({ timestampMs }) => timestampMs < firstKnownMs);
      return { readings: [...olderReadings, ...readings] };
    });
  }

  /** Waits for a first reading again, instead of reporting the sensor as silent. */
  clearReadings(): void {
    const { clock, stores } = this.context;
    stores.barometer.setState({ readings: [] });
    if (this.subscription === null) return;
    this.subscription.startedAtMs = clock.getTimeMs();
    this.updateSensorStatus();
  }

  private syncSubscription(): void {
    const { clock, pressureSensor, stores } = this.context;
    const shouldSample =
      stores.app.getState().isForeground && stores.permissions.getState().motion === 'granted';
    if (!shouldSample) {
      this.subscription?.unsubscribe();
      this.subscription = null;
    } else {
      this.subscription ??= {
        startedAtMs: clock.getTimeMs(),
        unsubscribe: pressureSensor.watchPressure((hPa) => this.receivePressure(hPa)),
      };
    }
    this.updateSensorStatus();
  }

  private getLastReadingAgeMs(): number {
    const lastReading = this.context.stores.barometer.getState().readings.at(-1);
    if (lastReading === undefined) return Number.POSITIVE_INFINITY;
    return getElapsedMs(lastReading.timestampMs, this.context.clock.getTimeMs());
  }

  private updateSensorStatus(): void {
    const { clock, stores } = this.context;
    const isLive = this.getLastReadingAgeMs() < STALE_READING_TIMEOUT_MS;
    const isOverdue =
      this.subscription !== null &&
      getElapsedMs(this.subscription.startedAtMs, clock.getTimeMs()) >= FIRST_READING_TIMEOUT_MS;
    const statusWithoutReading = isOverdue ? 'silent' : 'waiting';
    setChangedState(stores.barometer, { sensorStatus: isLive ? 'live' : statusWithoutReading });
  }

  private receivePressure(hPa: number): void {
    const { clock, enqueueTransaction, stores } = this.context;
    const isValid = Number.isFinite(hPa) && hPa > 0;
    if (!isValid || this.getLastReadingAgeMs() < PRESSURE_SAMPLE_INTERVAL_MS) return;

    const reading = { timestampMs: clock.getTimeMs(), value: hPa };
    stores.barometer.setState(({ readings }) => ({
      sensorStatus: 'live',
      readings: appendToSeries(readings, reading, PRESSURE_CHART_DURATION_MS),
    }));
    enqueueTransaction(`pressure:${reading.timestampMs}`, async (connection) => {
      await insertPressureReading(connection, reading);
      await deletePressureReadingsBefore(connection, reading.timestampMs - PRESSURE_RETENTION_MS);
    });
  }
}
