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

interface Urgency {
  isSounding: boolean;
  severity: FaultSeverity;
}

/** Sounding first, then by severity. */
export function compareUrgency(left: Urgency, right: Urgency): number {
  return (
    Number(right.isSounding) - Number(left.isSounding) ||
    RANK_BY_SEVERITY[left.severity] - RANK_BY_SEVERITY[right.severity]
  );
}

function getFaultUrgency(fault: Fault): Urgency {
  return { isSounding: isFaultSounding(fault), severity: getFaultSeverity(fault) };
}

/** By urgency, then the newest first. */
export function compareFaultUrgency(left: Fault, right: Fault): number {
  return (
    compareUrgency(getFaultUrgency(left), getFaultUrgency(right)) ||
    right.firstSeenMs - left.firstSeenMs ||
    // Faults from one frame share a time; a fixed order keeps the banner from alternating.
    Number(left.code > right.code) - Number(left.code < right.code) ||
    left.engineInstance - right.engineInstance
  );
}
