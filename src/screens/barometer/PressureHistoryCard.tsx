import { max, min } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Statistic } from '../../components/Statistic';
import { PRESSURE_UNITS } from '../../domain/units/displayUnits';
import { formatValue } from '../../domain/units/formatValue';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { PressureChart } from './PressureChart';

export function PressureHistoryCard(): ReactElement | null {
  const unit = PRESSURE_UNITS[useSetting('pressureUnit')];
  const readings = useStoreValue('barometer', (state) => state.readings);
  const lowHPa = min(readings, ({ value }) => value);
  const highHPa = max(readings, ({ value }) => value);
  if (lowHPa === undefined || highHPa === undefined) return null;

  return (
    <Panel style={styles.card}>
      <AppText role="heading" variant="label" tone="secondary">
        Last 24 hours
      </AppText>
      <PressureChart readings={readings} lowHPa={lowHPa} highHPa={highHPa} unit={unit} />
      <View style={styles.extremes}>
        <Statistic label="High" valueText={formatValue(highHPa, unit)} unit={unit} />
        <Statistic label="Low" valueText={formatValue(lowHPa, unit)} unit={unit} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  extremes: { flexDirection: 'row' },
});
