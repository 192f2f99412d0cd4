import { getAnchorWatchState } from '../../src/domain/anchor/anchorWatch';
import { getFaultSeverity } from '../../src/domain/faults/fault';
import { getModuleConnectionState } from '../../src/store/moduleState';
import { getCurrentSpeedMs } from '../../src/store/positionState';
import type { TestApp } from '../TestApp';

/** Reads the displayed and audible state from the stores and the fake alarm player. */
export function takeSnapshot({ adapters, services: { stores } }: TestApp) {
  const { monitoringStatus, rejectedFrameCount } = stores.module.getState();
  const { engineInstances, sample } = stores.engine.getState();
  const { currentFaults, pastFaults } = stores.faults.getState();
  const { recording, trips } = stores.trips.getState();
  const watch = stores.anchorWatch.getState();
  const newestTripsFirst = recording ? [recording.trip, ...trips] : [...trips];

  return {
    moduleConnectionState: getModuleConnectionState(
      monitoringStatus,
      stores.scan.getState().scanStatus,
    ),
    rejectedFrameCount,
    engineInstances,
    engineSample: sample,
    faults: [...currentFaults, ...pastFaults].map((fault) => ({
      code: fault.code,
      severity: getFaultSeverity(fault),
      state: fault.state,
      engineInstance: fault.engineInstance,
    })),
    isAlarmSounding: adapters.alarmPlayer.isAlarmSounding,
    speedMs: getCurrentSpeedMs(stores.position.getState()),
    trips: newestTripsFirst.reverse().map(({ state, pointCount, distanceM, maxSpeedMs }) => ({
      state,
      pointCount,
      distanceM,
      maxSpeedMs,
    })),
    anchorWatch: {
      state: getAnchorWatchState(watch),
      lastDistanceM: watch.armed?.lastDistanceM ?? null,
      isGpsLost: Boolean(watch.armed?.gpsLost),
    },
  };
}

export type Snapshot = ReturnType<typeof takeSnapshot>;
