import { Database } from '../../src/database/Database';
import { upsertFault } from '../../src/database/faultRepository';
import { upsertPin } from '../../src/database/pinRepository';
import { insertPressureReading } from '../../src/database/pressureRepository';
import { insertTrackPoint } from '../../src/database/trackPointRepository';
import { upsertTrip } from '../../src/database/tripRepository';
import type { PressureReading } from '../../src/domain/barometer/pressure';
import type { Fault } from '../../src/domain/faults/fault';
import type { Pin } from '../../src/domain/pins/pin';
import { MINUTE_MS } from '../../src/domain/time/elapsedTime';
import type { SqlDatabase } from '../../src/platform/SqlDatabase';
import { ANCHOR_POINT } from './motions';
import { createSampleTrips } from './sampleTrips';
import { toCoordinate } from './chart';
import { getPressureHPa } from './weather';

const PRESSURE_INTERVAL_MINUTES = 5;

// prettier-ignore
const PINS: Omit<Pin, 'createdAtMs'>[] = [
  { id: 'snapper', name: 'Snapper', note: 'Best on the ebb.', icon: 'fish', ...toCoordinate([-1800, 750]) },
  { id: 'reef', name: 'Reef', note: 'Dries at low water.', icon: 'hazard', ...toCoordinate([-1750, -100]) },
  { id: 'bay', name: 'Sandy bay', note: 'Good holding in 6 m.', icon: 'anchor', ...toCoordinate(ANCHOR_POINT) },
  { id: 'fuel-dock', name: 'Fuel dock', note: '', icon: 'fuel', ...toCoordinate([-2050, -800]) },
];

const CLEARED_FAULTS = [
  { code: 'VOLT-LOW', peakValue: 11.4, minutesAgo: 99, durationMinutes: 1 },
  { code: 'COOLANT-HIGH', peakValue: 97, minutesAgo: 1640, durationMinutes: 2 },
  { code: 'ENG-01', peakValue: null, minutesAgo: 9681, durationMinutes: 4 },
] as const;

function createFaults(nowMs: number): Fault[] {
  return CLEARED_FAULTS.map(({ code, peakValue, minutesAgo, durationMinutes }) => {
    const firstSeenMs = nowMs - minutesAgo * MINUTE_MS;
    return {
      id: code,
      code,
      engineInstance: 0,
      state: 'cleared',
      firstSeenMs,
      lastSeenMs: firstSeenMs + durationMinutes * MINUTE_MS,
      acknowledgedAtMs: firstSeenMs,
      peakValue,
    };
  });
}

/** 24 hours of readings, with a gap from 17 to 13 hours ago. */
function createPressureReadings(nowMs: number): PressureReading[] {
  const readingCount = (24 * 60) / PRESSURE_INTERVAL_MINUTES;
  return Array.from({ length: readingCount }, (_, index) => (index + 1) * PRESSURE_INTERVAL_MINUTES)
    .filter((minutesAgo) => minutesAgo < 13 * 60 || minutesAgo > 17 * 60)
    .map((minutesAgo) => ({
      timestampMs: nowMs - minutesAgo * MINUTE_MS,
      value: getPressureHPa(-minutesAgo * 60),
    }));
}

/** Writes trips, pins, cleared faults and pressure readings. Call it before the app starts. */
export async function seedSampleHistory(sqlDatabase: SqlDatabase, nowMs: number): Promise<void> {
  const database = new Database(sqlDatabase);
  await database.openDatabase();
  await database.runTransaction(async (connection) => {
    for (const { trip, points } of createSampleTrips(nowMs)) {
      await upsertTrip(connection, trip);
      for (const [index, point] of points.entries()) {
        await insertTrackPoint(connection, trip.id, index, point);
      }
    }
    for (const pin of PINS) await upsertPin(connection, { ...pin, createdAtMs: nowMs });
    for (const fault of createFaults(nowMs)) await upsertFault(connection, fault);
    for (const reading of createPressureReadings(nowMs)) {
      await insertPressureReading(connection, reading);
    }
  });
}
