import type { ReactElement } from 'react';

import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VOLTAGE_PRESETS } from '../../domain/settings/settings';
import { RPM_UNIT, TEMPERATURE_UNITS, VOLTAGE_UNIT } from '../../domain/units/displayUnits';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStoreValue';
import { SettingRow } from './SettingRow';
import { StepperRow } from './StepperRow';

const PRESET_OPTIONS = [
  { value: 12, label: '12 V' },
  { value: 24, label: '24 V' },
] as const;

/** No preset is selected once either limit has been changed by hand. */
function BatterySystemRow(): ReactElement {
  const { settings } = useServices();
  const voltLow = useSetting('voltLow');
  const voltHigh = useSetting('voltHigh');
  const matchingOption = PRESET_OPTIONS.find(({ value }) => {
    const preset = VOLTAGE_PRESETS[value];
    return preset.voltLow === voltLow && preset.voltHigh === voltHigh;
  });
  return (
    <SettingRow label="Battery system">
      <SegmentedControl
        label="Battery system"
        options={PRESET_OPTIONS}
        selectedValue={matchingOption?.value ?? null}
        onSelect={(value) => settings.changeSettings(VOLTAGE_PRESETS[value])}
      />
    </SettingRow>
  );
}

export function EngineLimitsSection(): ReactElement {
  const temperatureUnit = TEMPERATURE_UNITS[useSetting('tempUnit')];
  return (
    <>
      <SectionHeader title="Engine limits" />
      <RowList>
        <StepperRow label="Coolant alarm" field="coolantWarnC" unit={temperatureUnit} step={1} />
        <BatterySystemRow />
        <StepperRow label="Low voltage" field="voltLow" unit={VOLTAGE_UNIT} step={0.1} />
        <StepperRow label="High voltage" field="voltHigh" unit={VOLTAGE_UNIT} step={0.1} />
        <StepperRow label="Redline" field="rpmRedline" unit={RPM_UNIT} step={100} />
        <StepperRow label="Dial maximum" field="rpmMax" unit={RPM_UNIT} step={500} />
      </RowList>
    </>
  );
}
