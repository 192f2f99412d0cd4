import { readFaults, upsertFault } from '../../database/faultRepository';
import {
  compareFaultUrgency,
  type Fault,
  isFaultCurrent,
  isFaultOpen,
} from '../../domain/faults/fault';
import { isAcknowledgementGap, type TrackedFault } from '../../domain/faults/faultLifecycle';
import { getElapsedMs } from '../../domain/time/elapsedTime';
import { findOpenFault } from '../../store/faultState';
import type { ServiceContext } from '../runtime/ServiceContext';
import { excludeKnownIds } from '../storage/excludeKnownIds';

/** How far the stored `lastSeenMs` and `peakValue` of an open fault may lag. */
const PROGRESS_WRITE_INTERVAL_MS = 5000;

/** Synchronizes the fault store and the faults table. The store, and so the alarm, changes first. */
export class FaultLog {
  private readonly lastWriteById = new Map<string, { fault: Fault; writtenAtMs: number }>();

  constructor(private readonly context: ServiceContext) {
    context.ticker.addTickListener(() => {
      for (const fault of context.stores.faults.getState().currentFaults) this.writeIfDue(fault);
    });
  }

  async loadFaults(): Promise<void> {
    const { clock, database, stores } = this.context;
    const storedFaults = await database.runTask(readFaults);
    const state = stores.faults.getState();
    const newFaults = excludeKnownIds(storedFaults, [...state.currentFaults, ...state.pastFaults]);
    stores.faults.setState({
      pastFaults: [...state.pastFaults, ...newFaults.filter((fault) => !isFaultCurrent(fault))],
    });
    // If frames raised the same condition before the database opened, that occurrence continues it.
    const isSuperseded = (fault: Fault): boolean =>
      isFaultOpen(fault) && findOpenFault(state, fault.code, fault.engineInstance) !== undefined;
    this.saveFaults(
      newFaults.filter(isFaultCurrent).map((fault) => ({
        ...fault,
        state: isSuperseded(fault) ? 'cleared' : fault.state,
        // The frame that ended the gap may have arrived before this fault was loaded.
        isAcknowledgementExpired: isAcknowledgementGap(fault.lastSeenMs, clock.getTimeMs()),
      })),
    );
  }

  /** Adds each fault, or replaces the current one with the same id. */
  saveFaults(changedFaults: TrackedFault[]): void {
    if (changedFaults.length === 0) return;
    const endedFaults = changedFaults.filter((fault) => !isFaultCurrent(fault));
    this.context.stores.faults.setState(({ currentFaults, pastFaults }) => ({
      currentFaults: [
        ...excludeKnownIds(currentFaults, changedFaults),
        ...changedFaults.filter(isFaultCurrent),
      ].sort(compareFaultUrgency),
      pastFaults: endedFaults.length === 0 ? pastFaults : [...endedFaults, ...pastFaults],
    }));
    for (const fault of changedFaults) this.writeIfDue(fault);
    for (const fault of endedFaults) this.lastWriteById.delete(fault.id);
  }

  private isWriteDue(fault: Fault, nowMs: number): boolean {
    const lastWrite = this.lastWriteById.get(fault.id);
    if (lastWrite === undefined) return true;
    const { state, acknowledgedAtMs, lastSeenMs } = lastWrite.fault;
    if (fault.state !== state || fault.acknowledgedAtMs !== acknowledgedAtMs) return true;
    return (
      fault.lastSeenMs !== lastSeenMs &&
      getElapsedMs(lastWrite.writtenAtMs, nowMs) >= PROGRESS_WRITE_INTERVAL_MS
    );
  }

  private writeIfDue(fault: Fault): void {
    const nowMs = this.context.clock.getTimeMs();
    if (!this.isWriteDue(fault, nowMs)) return;
    this.lastWriteById.set(fault.id, { fault, writtenAtMs: nowMs });
    this.context.enqueueTransaction(`fault:${fault.id}`, (connection) =>
      upsertFault(connection, fault),
    );
  }
}
