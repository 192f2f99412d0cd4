import { type EngineState, getLiveValue, isStartingUp } from '../engine/engineState';
import type { DynamicFrame } from '../engine/frames';
import type { Settings } from '../settings/settings';
import { type FaultCode, MODULE_FAULT_CODES, type ModuleFaultCode } from './faultCatalog';

/** What one frame says about one fault code. A code that the frame cannot judge has none. */
export interface FaultObservation {
  code: FaultCode;
  isPresent: boolean;
  /** The reading that was compared with a threshold. */
  value: number | null;
}

type Thresholds = Pick<Settings, 'coolantWarnC' | 'voltLow' | 'voltHigh'>;

/** Low oil pressure and no water flow are normal on a stopped or cranking engine. */
const RUNNING_ONLY_CODES: ModuleFaultCode[] = ['ENG-03', 'ENG-08'];
const MINIMUM_RUNNING_RPM = 400;
const STATUS_WORD_BIT_COUNT = 16;

export function detectThresholdFaults(
  { coolantC, voltage }: Pick<DynamicFrame, 'coolantC' | 'voltage'>,
  { coolantWarnC, voltLow, voltHigh }: Thresholds,
): FaultObservation[] {
  const observations: FaultObservation[] = [];
  if (coolantC !== null) {
    observations.push({
      code: 'COOLANT-HIGH',
      isPresent: coolantC >= coolantWarnC,
      value: coolantC,
    });
  }
  if (voltage !== null) {
    observations.push(
      { code: 'VOLT-LOW', isPresent: voltage < voltLow, value: voltage },
      { code: 'VOLT-HIGH', isPresent: voltage > voltHigh, value: voltage },
    );
  }
  return observations;
}

export function detectModuleFaults(
  frame: DynamicFrame,
  engine: EngineState,
  nowMs: number,
): FaultObservation[] {
  const rpm = getLiveValue(engine, 'rpm', nowMs);
  const isStopped = rpm !== null && rpm < MINIMUM_RUNNING_RPM;

  return MODULE_FAULT_CODES.flatMap((code, bitIndex) => {
    const statusWord = bitIndex < STATUS_WORD_BIT_COUNT ? frame.statusWord1 : frame.statusWord2;
    if (statusWord === null) return [];
    const isBitSet = (statusWord & (1 << (bitIndex % STATUS_WORD_BIT_COUNT))) !== 0;
    if (isBitSet && RUNNING_ONLY_CODES.includes(code)) {
      if (isStopped) return { code, isPresent: false, value: null };
      // No observation: the bit raises nothing yet, and a fault from before a dropout stays open.
      if (isStartingUp(engine, nowMs)) return [];
    }
    return { code, isPresent: isBitSet, value: null };
  });
}
