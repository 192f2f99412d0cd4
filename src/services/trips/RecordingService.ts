import { nanoid } from 'nanoid/non-secure';

import { insertTrackPoint } from '../../database/trackPointRepository';
import { upsertTrip } from '../../database/tripRepository';
import { EMPTY_ENGINE_SAMPLE, isStale } from '../../domain/engine/engineState';
import { type Fix, getFixTimeMs } from '../../domain/navigation/fix';
import { getTrailPath } from '../../domain/trips/liveTrail';
import { logFix, startRecording } from '../../domain/trips/recording';
import { createTrip, finishTrip, type Trip } from '../../domain/trips/trip';
import type { EngineService } from '../module/EngineService';
import type { PositionService } from '../position/PositionService';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { TripService } from './TripService';

/** Records one trip at a time. Its row is first written with its first point. */
export class RecordingService {
  constructor(
    private readonly context: ServiceContext,
    private readonly trips: TripService,
    private readonly engine: EngineService,
    position: PositionService,
  ) {
    position.addFixListener((fix) => this.receiveFix(fix));
  }

  /** Does nothing while recording. */
  startTrip(): void {
    const { clock, stores } = this.context;
    if (stores.trips.getState().recording !== null) return;
    stores.trips.setState({ recording: startRecording(createTrip(nanoid(), clock.getTimeMs())) });
  }

  /** Returns the finished trip; null if nothing was recording or it had no points. */
  stopTrip(): Trip | null {
    const { trips } = this.context.stores;
    const { recording } = trips.getState();
    trips.setState({ recording: null });
    if (recording === null || recording.trip.pointCount === 0) return null;
    const trip = finishTrip(recording.trip, getTrailPath(recording.trail));
    this.trips.saveTrip(trip);
    return trip;
  }

  private receiveFix(fix: Fix): void {
    const { clock, enqueueTransaction, stores } = this.context;
    const { recording } = stores.trips.getState();
    if (recording === null) return;

    // The engine's present values say nothing about a fix from a late batch.
    const nowMs = clock.getTimeMs();
    const isLate = isStale(getFixTimeMs(fix, nowMs), nowMs);
    const logged = logFix(
      recording,
      fix,
      isLate ? EMPTY_ENGINE_SAMPLE : this.engine.getLiveSample(),
    );
    if (logged === null) return;

    stores.trips.setState({ recording: logged });
    const { trip, lastPoint } = logged;
    const pointIndex = trip.pointCount - 1;
    enqueueTransaction(`point:${trip.id}:${pointIndex}`, async (connection) => {
      await upsertTrip(connection, trip);
      await insertTrackPoint(connection, trip.id, pointIndex, lastPoint);
    });
  }
}
