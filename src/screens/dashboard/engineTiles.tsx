import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import {
  ENGINE_HOURS_UNIT,
  FUEL_RATE_UNITS,
  PERCENT_UNIT,
  VOLTAGE_UNIT,
} from '../../domain/units/displayUnits';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { ReadingTile } from './ReadingTile';
import { useEngineReading, useHasOpenFault } from './useEngineReading';

export function BatteryTile(): ReactElement {
  const reading = useEngineReading('voltage', VOLTAGE_UNIT);
  const isLow = useHasOpenFault('VOLT-LOW');
  const isHigh = useHasOpenFault('VOLT-HIGH');
  if (!isLow && !isHigh)
    return <ReadingTile icon="car-battery" label="Battery" reading={reading} />;
  return (
    <ReadingTile
      icon="alert"
      label={isLow ? 'Battery low' : 'Battery high'}
      tone="warning"
      reading={reading}
    />
  );
}

export function FuelRateTile(): ReactElement {
  const reading = useEngineReading('fuelLph', FUEL_RATE_UNITS[useSetting('fuelUnit')]);
  return <ReadingTile icon="gas-station-outline" label="Fuel rate" reading={reading} />;
}

export function TrimTile(): ReactElement {
  const reading = useEngineReading('trimPct', PERCENT_UNIT);
  const trimPct = useStoreValue('engine', ({ sample }) => sample.trimPct ?? 0);
  return (
    <ReadingTile
      icon="angle-acute"
      label="Trim"
      reading={reading}
      accessory={<ProgressBar ratio={trimPct / 100} style={styles.trimBar} />}
    />
  );
}

export function EngineHoursTile(): ReactElement {
  const reading = useEngineReading('engineHours', ENGINE_HOURS_UNIT);
  return <ReadingTile icon="timer-outline" label="Engine hours" reading={reading} />;
}

const styles = StyleSheet.create({
  trimBar: { maxWidth: 64, marginBottom: SPACING.xs, marginRight: SPACING.xs },
});
