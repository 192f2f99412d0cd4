import { FAULT_CATALOG, type FaultCode, type FaultSeverity } from './faultCatalog';

/** One occurrence of a fault. Its description, severity and source follow from `code`. */
export interface Fault {
  id: string;
  code: FaultCode;
  engineInstance: number;
  state: 'active' | 'acknowledged' | 'cleared';
  firstSeenMs: number;
  lastSeenMs: number;
  /** Kept apart from `state`, because a critical fault can clear before it is acknowledged. */
  acknowledgedAtMs: number | null;
  /** The reading furthest past the threshold, in °C or V; null for other faults. */
  peakValue: number | null;
}

const RANK_BY_SEVERITY: Record<FaultSeverity, number> = { critical: 0, warning: 1, info: 2 };

export function getFaultSeverity(fault: Fault): FaultSeverity {
  return FAULT_CATALOG[fault.code].severity;
}

export function isFaultOpen(fault: Fault): boolean {
  return fault.state !== 'cleared';
}

/** A critical fault sounds until it is acknowledged, even if it clears first. */
export function isFaultSounding(fault: Fault): boolean {
  return getFaultSeverity(fault) === 'critical' && fault.acknowledgedAtMs === null;
}

/** A current fault stays in the banner; any other is history. */
export function isFaultCurrent(fault: Fault): boolean {
  return isFaultOpen(fault) || isFaultSounding(fault);
}

export function canAcknowledgeFault(fault: Fault): boolean {
  return fault.state === 'active' || isFaultSounding(fault);
}

export function isSameCondition(left: Fault, right: Fault): boolean {
  return left.code === right.code && left.engineInstance === right.engineInstance;
}

export function markAcknowledged(fault: Fault, nowMs: number): Fault {
  return {
    ...fault,
    state: isFaultOpen(fault) ? 'acknowledged' : 'cleared',
    acknowledgedAtMs: fault.acknowledgedAtMs ?? nowMs,
  };
}

/** Sounding faults first, then by severity, then the newest first. */
export function compareFaultUrgency(left: Fault, right: Fault): number {
  return (
    Number(isFaultSounding(right)) - Number(isFaultSounding(left)) ||
    RANK_BY_SEVERITY[getFaultSeverity(left)] - RANK_BY_SEVERITY[getFaultSeverity(right)] ||
    right.firstSeenMs - left.firstSeenMs ||
    // Faults from one frame share a time; a fixed order keeps the banner from alternating.
    Number(left.code > right.code) - Number(left.code < right.code) ||
    left.engineInstance - right.engineInstance
  );
}
