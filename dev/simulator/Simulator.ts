import type { RawFix } from '../../src/domain/navigation/fix';
import type { Clock } from '../../src/platform/Clock';
import type { FakeLocationSource } from '../../test/fakes/FakeLocationSource';
import type { FakePressureSensor } from '../../test/fakes/FakePressureSensor';
import type { FakeModuleLink } from './FakeModuleLink';
import { getBearingDeg, getLegLengthM } from './route';
import type { Scenario } from './scenarios';
import type { EngineValues } from './SimulatedEngine';
import { SimulatedModule } from './SimulatedModule';
import { toCoordinate } from './chart';
import { getPressureHPa } from './weather';

const SENSOR_INTERVAL_MS = 1000;
const FIX_ACCURACY_M = 5;

interface SimulatorAdapters {
  clock: Clock;
  locationSource: FakeLocationSource;
  moduleLink: FakeModuleLink;
  pressureSensor: FakePressureSensor;
}

/** Plays a scenario into the fakes: engine sentences, GPS fixes, compass headings and pressure. */
export class Simulator {
  readonly module: SimulatedModule;
  hasGpsSignal = true;
  hasCompass = true;
  /** Replaces these fields of every fix. */
  fixOverrides: Partial<RawFix> = {};

  /** `startTimeMs` is the scenario's second 0. Earlier times are its lead-in. */
  constructor(
    private readonly adapters: SimulatorAdapters,
    private readonly scenario: Scenario,
    private readonly startTimeMs: number,
  ) {
    this.module = new SimulatedModule(adapters.moduleLink, scenario.engineProfiles);
    this.module.isCorrupting = scenario.hasCorruptFrames;
  }

  startSimulation(): void {
    const { clock } = this.adapters;
    this.module.startSending(clock, this.startTimeMs);
    // A restart has no lead-in, so its first interval fires after second 0.
    this.runDueEvent();
    clock.startInterval(() => {
      this.emitSensorReadings();
      this.runDueEvent();
    }, SENSOR_INTERVAL_MS);
  }

  getEngineValues(engineInstance = 0): EngineValues {
    return this.module.getEngine(engineInstance).getValues(this.getSeconds());
  }

  /** Holds these values from the next frame on. */
  setEngineValues(values: Partial<EngineValues>, engineInstance = 0): void {
    this.module.getEngine(engineInstance).setValues(values);
  }

  private getSeconds(): number {
    return (this.adapters.clock.getTimeMs() - this.startTimeMs) / 1000;
  }

  private runDueEvent(): void {
    this.scenario.eventsBySecond[Math.round(this.getSeconds())]?.(this);
  }

  private emitSensorReadings(): void {
    const { clock, locationSource, pressureSensor } = this.adapters;
    const seconds = this.getSeconds();
    const { point, bowHeadingDeg } = this.scenario.getBoatState(seconds);
    const previousPoint = this.scenario.getBoatState(seconds - 1).point;
    const fix: RawFix = {
      ...toCoordinate(point),
      timestampMs: clock.getTimeMs(),
      speedMs: getLegLengthM(previousPoint, point),
      headingDeg: getBearingDeg(previousPoint, point),
      accuracyM: FIX_ACCURACY_M,
      ...this.fixOverrides,
    };
    if (this.hasGpsSignal) void locationSource.emitFixes([fix]);
    if (this.hasCompass) locationSource.emitCompassHeading(bowHeadingDeg);
    pressureSensor.emitPressure(getPressureHPa(seconds));
  }
}
