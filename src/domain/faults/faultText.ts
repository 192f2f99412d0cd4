import { formatEngineName } from '../engine/engineState';
import { type Settings, VOLTAGE_PRESETS } from '../settings/settings';
import { TEMPERATURE_UNITS, VOLTAGE_UNIT } from '../units/displayUnits';
import { formatValueWithUnit } from '../units/formatValue';
import { type Fault, isFaultOpen } from './fault';
import { FAULT_CATALOG } from './faultCatalog';

type TempUnit = Settings['tempUnit'];

/** No 12 V system charges this high. */
const MAXIMUM_12_VOLT_READING = 20;

export const MODULE_LOST_TEXT = {
  title: 'Engine data lost',
  body: 'Engine alarms are off until the module is back.',
};

function formatPeakValue({ code, peakValue }: Fault, tempUnit: TempUnit): string | null {
  if (peakValue === null) return null;
  const unit = code === 'COOLANT-HIGH' ? TEMPERATURE_UNITS[tempUnit] : VOLTAGE_UNIT;
  return formatValueWithUnit(peakValue, unit);
}

/** For example "Engine overheating · 98 °C". */
export function formatFaultHeadline(fault: Fault, tempUnit: TempUnit): string {
  const { title } = FAULT_CATALOG[fault.code];
  const peakText = formatPeakValue(fault, tempUnit);
  return peakText === null ? title : `${title} · ${peakText}`;
}

/** For example "Peak 98 °C."; null for a fault without a reading. */
export function formatFaultPeak(fault: Fault, tempUnit: TempUnit): string | null {
  const peakText = formatPeakValue(fault, tempUnit);
  if (peakText === null) return null;
  return `${fault.code === 'VOLT-LOW' ? 'Lowest' : 'Peak'} ${peakText}.`;
}

/** For example "Peak 98 °C. Slow down and check that cooling water is flowing." */
export function formatFaultAdvice(fault: Fault, tempUnit: TempUnit): string {
  const { advice } = FAULT_CATALOG[fault.code];
  const peakText = formatFaultPeak(fault, tempUnit);
  return peakText === null ? advice : `${peakText} ${advice}`;
}

/** Null where the boat is not known to have a second engine. */
export function formatFaultEngine(fault: Fault, engineCount: number): string | null {
  return engineCount > 1 || fault.engineInstance > 0
    ? formatEngineName(fault.engineInstance)
    : null;
}

/** True if `fault` is what a healthy 24 V system looks like under 12 V limits. */
export function isLikely24VoltSystem(fault: Fault, voltHigh: number): boolean {
  return (
    fault.code === 'VOLT-HIGH' &&
    isFaultOpen(fault) &&
    (fault.peakValue ?? 0) > MAXIMUM_12_VOLT_READING &&
    voltHigh < VOLTAGE_PRESETS[24].voltLow
  );
}
