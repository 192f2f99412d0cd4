import type { EngineFrame } from '../engine/frames';
import type { FaultObservation } from './observations';

const REJECTION_COUNT_LIMIT = 3;

/** Derives one engine's `DATA-RANGE` observations from its valid and range-rejected frames. */
export class RangeRejectionDetector {
  private readonly consecutiveCountByType = { rapid: 0, dynamic: 0 };
  /** Only valid frames of a type that was rejected count towards clearing the fault. */
  private readonly failingTypes = new Set<EngineFrame['type']>();

  observeRejectedFrame(type: EngineFrame['type'], isFaultOpen: boolean): FaultObservation[] {
    this.consecutiveCountByType[type] += 1;
    if (!isFaultOpen) this.failingTypes.clear();
    const isRepeated = this.consecutiveCountByType[type] >= REJECTION_COUNT_LIMIT;
    if (!isRepeated && !(isFaultOpen && this.isFailingFrameType(type))) return [];
    this.failingTypes.add(type);
    return [{ code: 'DATA-RANGE', isPresent: true, value: null }];
  }

  observeValidFrame(type: EngineFrame['type']): FaultObservation[] {
    this.consecutiveCountByType[type] = 0;
    return this.isFailingFrameType(type)
      ? [{ code: 'DATA-RANGE', isPresent: false, value: null }]
      : [];
  }

  /** The set is empty for a fault that was restored at launch and has not recurred. */
  private isFailingFrameType(type: EngineFrame['type']): boolean {
    return this.failingTypes.size === 0 || this.failingTypes.has(type);
  }
}
