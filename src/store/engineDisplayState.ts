import type { CoolantHistory } from '../domain/engine/coolant';
import { EMPTY_ENGINE_SAMPLE, type EngineSample } from '../domain/engine/engineState';

export interface EngineDisplayState {
  /** Every engine that the module has reported, in ascending order. */
  engineInstances: number[];
  selectedInstance: number | null;
  /** The selected engine's live values. */
  sample: EngineSample;
  coolantHistory: CoolantHistory;
}

export const INITIAL_ENGINE_DISPLAY_STATE: EngineDisplayState = {
  engineInstances: [],
  selectedInstance: null,
  sample: EMPTY_ENGINE_SAMPLE,
  coolantHistory: [],
};
