import type { ReactElement } from 'react';

import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import type { SegmentOption } from '../../components/SegmentedControl';
import {
  type DisplayUnit,
  FUEL_RATE_UNITS,
  PRESSURE_UNITS,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
} from '../../domain/units/displayUnits';
import { ChoiceRow } from './ChoiceRow';

function toOptions<Key extends string>(units: Record<Key, DisplayUnit>): SegmentOption<Key>[] {
  return (Object.keys(units) as Key[]).map((value) => ({
    value,
    label: units[value].symbol,
    spokenLabel: units[value].spokenName,
  }));
}

export function UnitsSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Units" />
      <RowList>
        <ChoiceRow label="Temperature" field="tempUnit" options={toOptions(TEMPERATURE_UNITS)} />
        <ChoiceRow label="Speed" field="speedUnit" options={toOptions(SPEED_UNITS)} />
        <ChoiceRow label="Fuel" field="fuelUnit" options={toOptions(FUEL_RATE_UNITS)} />
        <ChoiceRow label="Pressure" field="pressureUnit" options={toOptions(PRESSURE_UNITS)} />
      </RowList>
    </>
  );
}
