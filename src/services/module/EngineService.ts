import { shallow } from 'zustand/vanilla/shallow';

import {
  COOLANT_HISTORY_DURATION_MS,
  COOLANT_SAMPLE_INTERVAL_MS,
  type CoolantHistory,
} from '../../domain/engine/coolant';
import {
  applyEngineFrame,
  type EngineSample,
  type EngineState,
  getEngineSample,
  getLiveValue,
  needsBatteryVoltage,
  recordReadings,
} from '../../domain/engine/engineState';
import type { BatteryFrame, EngineFrame } from '../../domain/engine/frames';
import { appendToSeries } from '../../domain/time/timeSeries';
import { INITIAL_ENGINE_DISPLAY_STATE } from '../../store/engineDisplayState';
import { setChangedState } from '../../store/setChangedState';
import type { FaultDetector } from '../faults/FaultDetector';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Holds the latest values of every engine, and publishes those of the selected one. */
export class EngineService {
  private readonly engineByInstance = new Map<number, EngineState>();
  private readonly coolantHistoryByInstance = new Map<number, CoolantHistory>();
  private userSelectedInstance: number | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly faultDetector: FaultDetector,
  ) {
    context.ticker.addPeriodicListener(COOLANT_SAMPLE_INTERVAL_MS, (nowMs) =>
      this.sampleCoolant(nowMs),
    );
    context.ticker.addTickListener(() => this.publishSelectedEngine());
  }

  receiveEngineFrame(frame: EngineFrame): void {
    const { engineInstance } = frame;
    const previousEngine = this.engineByInstance.get(engineInstance);
    const engine = applyEngineFrame(previousEngine, frame, this.context.clock.getTimeMs());
    this.engineByInstance.set(engineInstance, engine);
    if (previousEngine === undefined) this.registerInstance(engineInstance);
    this.faultDetector.inspectEngineFrame(frame, engine);
  }

  receiveBatteryFrame({ batteryInstance, voltage }: BatteryFrame): void {
    const engine = this.engineByInstance.get(batteryInstance);
    const nowMs = this.context.clock.getTimeMs();
    if (engine === undefined || !needsBatteryVoltage(engine, nowMs)) return;
    this.engineByInstance.set(batteryInstance, recordReadings(engine, { voltage }, nowMs));
    this.faultDetector.inspectBatteryVoltage(batteryInstance, voltage);
  }

  selectEngine(engineInstance: number): void {
    this.userSelectedInstance = engineInstance;
    this.publishSelectedEngine();
  }

  /** The selected engine's values now; the store's copy is only as fresh as the last tick. */
  getLiveSample(): EngineSample {
    const instance = this.getSelectedInstance();
    const engine = instance === null ? undefined : this.engineByInstance.get(instance);
    return getEngineSample(engine, this.context.clock.getTimeMs());
  }

  /** Drops the values, and keeps the list of engines, the selection and the coolant history. */
  clearReadings(): void {
    this.engineByInstance.clear();
    this.publishSelectedEngine();
  }

  resetEngines(): void {
    this.engineByInstance.clear();
    this.coolantHistoryByInstance.clear();
    this.userSelectedInstance = null;
    this.context.stores.engine.setState(INITIAL_ENGINE_DISPLAY_STATE);
  }

  private registerInstance(engineInstance: number): void {
    const { engine } = this.context.stores;
    const { engineInstances } = engine.getState();
    if (engineInstances.includes(engineInstance)) return;
    engine.setState({
      engineInstances: [...engineInstances, engineInstance].sort((left, right) => left - right),
    });
  }

  private getSelectedInstance(): number | null {
    const { engineInstances } = this.context.stores.engine.getState();
    const selectedInstance = engineInstances.find((other) => other === this.userSelectedInstance);
    return selectedInstance ?? engineInstances[0] ?? null;
  }

  private sampleCoolant(nowMs: number): void {
    for (const [instance, engine] of this.engineByInstance) {
      const value = getLiveValue(engine, 'coolantC', nowMs);
      if (value === null) continue;
      const history = this.coolantHistoryByInstance.get(instance) ?? [];
      const sample = { timestampMs: nowMs, value };
      this.coolantHistoryByInstance.set(
        instance,
        appendToSeries(history, sample, COOLANT_HISTORY_DURATION_MS),
      );
    }
  }

  private publishSelectedEngine(): void {
    const { engine } = this.context.stores;
    const selectedInstance = this.getSelectedInstance();
    if (selectedInstance === null) return;
    const publishedSample = engine.getState().sample;
    const sample = this.getLiveSample();
    setChangedState(engine, {
      selectedInstance,
      sample: shallow(sample, publishedSample) ? publishedSample : sample,
      coolantHistory:
        this.coolantHistoryByInstance.get(selectedInstance) ??
        INITIAL_ENGINE_DISPLAY_STATE.coolantHistory,
    });
  }
}
