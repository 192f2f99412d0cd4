import { type Fault, isFaultOpen } from '../domain/faults/fault';
import type { FaultCode } from '../domain/faults/faultCatalog';
import type { TrackedFault } from '../domain/faults/faultLifecycle';

export interface FaultState {
  /** Open or still sounding, the most urgent first. Frames touch only this short list. */
  currentFaults: TrackedFault[];
  /** The most recently cleared first. */
  pastFaults: Fault[];
}

export const INITIAL_FAULT_STATE: FaultState = { currentFaults: [], pastFaults: [] };

export function findOpenFault(
  { currentFaults }: FaultState,
  code: FaultCode,
  engineInstance: number | null,
): TrackedFault | undefined {
  return currentFaults.find(
    (fault) => fault.code === code && fault.engineInstance === engineInstance && isFaultOpen(fault),
  );
}
