import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { describeReading } from '../../components/Statistic';
import { StepButton } from '../../components/StepButton';
import { areSettingsValid, type SETTING_RANGES } from '../../domain/settings/settings';
import { stepSetting } from '../../domain/settings/stepSetting';
import { type DisplayUnit, RPM_UNIT } from '../../domain/units/displayUnits';
import { formatValue, formatValueWithUnit } from '../../domain/units/formatValue';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SettingRow } from './SettingRow';

interface StepperRowProps {
  label: string;
  field: keyof typeof SETTING_RANGES;
  unit: DisplayUnit;
  /** In `unit`. */
  step: number;
}

/** A button is disabled where its step would leave the setting's range or pass its counterpart. */
export function StepperRow({ label, field, unit, step }: StepperRowProps): ReactElement {
  const services = useServices();
  const settings = useStoreValue('settings', (state) => state);
  const value = settings[field];
  const valueText = formatValue(value, unit);

  function renderStepButton(direction: 1 | -1): ReactElement {
    const changes = { [field]: stepSetting(value, direction * step, unit) };
    return (
      <StepButton
        direction={direction}
        subject={label.toLowerCase()}
        isDisabled={!areSettingsValid({ ...settings, ...changes })}
        onStep={() => services.settings.changeSettings(changes)}
      />
    );
  }

  return (
    <SettingRow label={label}>
      <View style={styles.stepper}>
        {renderStepButton(-1)}
        <AppText
          variant="figure"
          aria-label={describeReading(label, valueText, unit)}
          aria-live="polite"
          style={styles.value}
        >
          {unit === RPM_UNIT ? valueText : formatValueWithUnit(value, unit)}
        </AppText>
        {renderStepButton(1)}
      </View>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 76, paddingHorizontal: 4, textAlign: 'center' },
});
