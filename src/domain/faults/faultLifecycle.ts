import { isStale } from '../engine/engineState';
import { getElapsedMs } from '../time/elapsedTime';
import { type Fault, getFaultSeverity } from './fault';
import { getFaultSource } from './faultCatalog';
import type { FaultObservation } from './observations';

const CLEARING_FRAME_COUNT = 3;
const CLEARING_DURATION_MS = 10_000;
/** After a longer gap in an engine's data, an earlier acknowledgement no longer holds. */
const ACKNOWLEDGEMENT_GAP_MS = 60_000;

/** The unbroken run of observations in which an open fault was absent. */
interface Recovery {
  startedAtMs: number;
  lastObservedAtMs: number;
  frameCount: number;
}

/** A fault with the progress that is kept only in memory. */
export interface TrackedFault extends Fault {
  recovery?: Recovery;
  /** Set by a gap over `ACKNOWLEDGEMENT_GAP_MS`: the fault sounds again if it is still present. */
  isAcknowledgementExpired?: boolean;
}

export function raiseFault(
  id: string,
  engineInstance: number,
  { code, value }: FaultObservation,
  nowMs: number,
): Fault {
  return {
    id,
    code,
    engineInstance,
    state: 'active',
    firstSeenMs: nowMs,
    lastSeenMs: nowMs,
    acknowledgedAtMs: null,
    peakValue: value,
  };
}

export function isAcknowledgementGap(lastDataAtMs: number, nowMs: number): boolean {
  return getElapsedMs(lastDataAtMs, nowMs) > ACKNOWLEDGEMENT_GAP_MS;
}

function getPeakValue(fault: Fault, value: number | null): number | null {
  if (fault.peakValue === null || value === null) return value;
  return (fault.code === 'VOLT-LOW' ? Math.min : Math.max)(fault.peakValue, value);
}

function confirmFault(fault: TrackedFault, value: number | null, nowMs: number): TrackedFault {
  const confirmedFault = {
    ...fault,
    lastSeenMs: nowMs,
    peakValue: getPeakValue(fault, value),
    recovery: undefined,
    isAcknowledgementExpired: false,
  };
  const shouldSoundAgain = fault.isAcknowledgementExpired && getFaultSeverity(fault) === 'critical';
  return shouldSoundAgain
    ? { ...confirmedFault, state: 'active', acknowledgedAtMs: null }
    : confirmedFault;
}

function advanceRecovery(fault: TrackedFault, nowMs: number): TrackedFault {
  const previous = fault.recovery;
  // Missing data is not in range, so a gap restarts the duration.
  const isUnbroken = previous !== undefined && !isStale(previous.lastObservedAtMs, nowMs);
  const recovery = {
    startedAtMs: isUnbroken ? previous.startedAtMs : nowMs,
    lastObservedAtMs: nowMs,
    frameCount: (previous?.frameCount ?? 0) + 1,
  };
  const isRecovered =
    getFaultSource(fault.code) === 'module'
      ? recovery.frameCount >= CLEARING_FRAME_COUNT
      : getElapsedMs(recovery.startedAtMs, nowMs) >= CLEARING_DURATION_MS;
  return { ...fault, recovery, state: isRecovered ? 'cleared' : fault.state };
}

/** Applies an observation of its own code to an open fault. */
export function applyObservation(
  fault: TrackedFault,
  observation: FaultObservation,
  nowMs: number,
): TrackedFault {
  return observation.isPresent
    ? confirmFault(fault, observation.value, nowMs)
    : advanceRecovery(fault, nowMs);
}
