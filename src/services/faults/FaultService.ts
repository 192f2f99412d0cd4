import { nanoid } from 'nanoid/non-secure';

import {
  canAcknowledgeFault,
  isFaultOpen,
  isSameCondition,
  markAcknowledged,
} from '../../domain/faults/fault';
import { getFaultSource } from '../../domain/faults/faultCatalog';
import {
  applyObservation,
  isAcknowledgementGap,
  raiseFault,
  type TrackedFault,
} from '../../domain/faults/faultLifecycle';
import type { FaultObservation } from '../../domain/faults/observations';
import { findOpenFault } from '../../store/faultState';
import type { ServiceContext } from '../runtime/ServiceContext';
import { FaultLog } from './FaultLog';

/** Raises, clears and acknowledges faults. */
export class FaultService {
  private readonly faultLog: FaultLog;

  constructor(private readonly context: ServiceContext) {
    this.faultLog = new FaultLog(context);
  }

  loadFaults(): Promise<void> {
    return this.faultLog.loadFaults();
  }

  applyObservations(engineInstance: number, observations: FaultObservation[]): void {
    const nowMs = this.context.clock.getTimeMs();
    const state = this.context.stores.faults.getState();
    const changedFaults = observations.flatMap((observation) => {
      const openFault = findOpenFault(state, observation.code, engineInstance);
      if (openFault) return applyObservation(openFault, observation, nowMs);
      return observation.isPresent ? raiseFault(nanoid(), engineInstance, observation, nowMs) : [];
    });
    this.faultLog.saveFaults(changedFaults);
  }

  /**
   * Call before a frame's observations. `lastFrameAtMs` is the engine's previous frame; after a
   * launch it is undefined, and the time at which its faults were last seen stands in for it.
   */
  expireAcknowledgements(engineInstance: number, lastFrameAtMs: number | undefined): void {
    const faults = this.getOpenFaults().filter((fault) => fault.engineInstance === engineInstance);
    if (faults.length === 0) return;
    const lastDataAtMs = lastFrameAtMs ?? Math.max(...faults.map((fault) => fault.lastSeenMs));
    if (!isAcknowledgementGap(lastDataAtMs, this.context.clock.getTimeMs())) return;
    this.faultLog.saveFaults(faults.map((fault) => ({ ...fault, isAcknowledgementExpired: true })));
  }

  /** Missing data is not in range: a lost link restarts the time that clears a threshold fault. */
  resetRecoveries(): void {
    this.faultLog.saveFaults(
      this.getOpenFaults()
        .filter((fault) => getFaultSource(fault.code) === 'threshold')
        .map((fault) => ({ ...fault, recovery: undefined })),
    );
  }

  /** Also acknowledges earlier occurrences of the same condition, which would keep sounding. */
  acknowledgeFault(faultId: string): void {
    const { clock, stores, vibrator } = this.context;
    const faults = stores.faults.getState().currentFaults.filter(canAcknowledgeFault);
    const target = faults.find(({ id }) => id === faultId);
    if (target === undefined) return;
    this.faultLog.saveFaults(
      faults
        .filter((fault) => isSameCondition(fault, target))
        .filter((fault) => fault === target || !isFaultOpen(fault))
        .map((fault) => markAcknowledged(fault, clock.getTimeMs()))
        .map((fault) => ({ ...fault, isAcknowledgementExpired: false })),
    );
    vibrator.playHaptic();
  }

  clearAndAcknowledgeAll(): void {
    const nowMs = this.context.clock.getTimeMs();
    const { currentFaults } = this.context.stores.faults.getState();
    this.faultLog.saveFaults(
      currentFaults.map((fault) => markAcknowledged({ ...fault, state: 'cleared' }, nowMs)),
    );
  }

  private getOpenFaults(): TrackedFault[] {
    return this.context.stores.faults.getState().currentFaults.filter(isFaultOpen);
  }
}
