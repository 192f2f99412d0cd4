import type { EngineState } from '../../domain/engine/engineState';
import type { EngineFrame } from '../../domain/engine/frames';
import { detectModuleFaults, detectThresholdFaults } from '../../domain/faults/observations';
import { RangeRejectionDetector } from '../../domain/faults/RangeRejectionDetector';
import { findOpenFault } from '../../store/faultState';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { FaultService } from './FaultService';

/** Turns the frames of every engine into fault observations. */
export class FaultDetector {
  private readonly rangeDetectorByInstance = new Map<number, RangeRejectionDetector>();
  private readonly lastFrameAtMsByInstance = new Map<number, number>();

  constructor(
    private readonly context: ServiceContext,
    private readonly faults: FaultService,
  ) {}

  /** `engine` already includes `frame`. */
  inspectEngineFrame(frame: EngineFrame, engine: EngineState): void {
    const { engineInstance } = frame;
    const nowMs = this.context.clock.getTimeMs();
    const lastFrameAtMs = this.lastFrameAtMsByInstance.get(engineInstance);
    this.faults.expireAcknowledgements(engineInstance, lastFrameAtMs);
    this.lastFrameAtMsByInstance.set(engineInstance, nowMs);

    const observations = this.getRangeDetector(engineInstance).observeValidFrame(frame.type);
    if (frame.type === 'dynamic') {
      observations.push(
        ...detectThresholdFaults(frame, this.context.stores.settings.getState()),
        ...detectModuleFaults(frame, engine, nowMs),
      );
    }
    this.faults.applyObservations(engineInstance, observations);
  }

  inspectBatteryVoltage(engineInstance: number, voltage: number | null): void {
    const settings = this.context.stores.settings.getState();
    const observations = detectThresholdFaults({ coolantC: null, voltage }, settings);
    this.faults.applyObservations(engineInstance, observations);
  }

  inspectOutOfRangeFrame({ engineInstance, type }: EngineFrame): void {
    const faultState = this.context.stores.faults.getState();
    const isFaultOpen = findOpenFault(faultState, 'DATA-RANGE', engineInstance) !== undefined;
    const detector = this.getRangeDetector(engineInstance);
    this.faults.applyObservations(engineInstance, detector.observeRejectedFrame(type, isFaultOpen));
  }

  /** The frames of one module say nothing about the next. */
  resetDetectors(): void {
    this.rangeDetectorByInstance.clear();
    this.lastFrameAtMsByInstance.clear();
  }

  private getRangeDetector(engineInstance: number): RangeRejectionDetector {
    const detector =
      this.rangeDetectorByInstance.get(engineInstance) ?? new RangeRejectionDetector();
    this.rangeDetectorByInstance.set(engineInstance, detector);
    return detector;
  }
}
