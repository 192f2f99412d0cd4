import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { describeReading } from '../../components/Statistic';
import { TREND_APPEARANCE } from '../../components/trendAppearance';
import { ValueText } from '../../components/ValueText';
import { getPressureTrend } from '../../domain/barometer/pressure';
import { PRESSURE_UNITS } from '../../domain/units/displayUnits';
import { formatValue, keepUnitsOnLine } from '../../domain/units/formatValue';
import { useSetting, useStoreFields, useStoreValue } from '../../hooks/useStoreValue';
import { getCurrentPressureHPa } from '../../store/barometerState';
import { SPACING } from '../../theme/metrics';

export function CurrentPressureCard(): ReactElement {
  const unit = PRESSURE_UNITS[useSetting('pressureUnit')];
  const valueText = formatValue(useStoreValue('barometer', getCurrentPressureHPa), unit);
  const trend = useStoreFields('barometer', ({ readings }) => getPressureTrend(readings));
  const appearance = trend && TREND_APPEARANCE[trend.direction];
  const changeText = trend
    ? `${trend.changeHPa > 0 ? '+' : ''}${formatValue(trend.changeHPa, unit)} over 3 h`
    : 'Not enough data yet';
  const trendText = appearance ? `${appearance.label}, ${changeText}` : changeText;

  return (
    <Panel
      accessible
      aria-label={describeReading('Pressure now', valueText, unit, trendText)}
      style={styles.card}
    >
      <AppText variant="label" tone="secondary">
        Pressure now
      </AppText>
      <View style={styles.body}>
        <View style={styles.trend}>
          {appearance && (
            <View style={styles.direction}>
              <Icon name={appearance.icon} tone="accent" />
              <AppText variant="heading">{appearance.label}</AppText>
            </View>
          )}
          <AppText tone="secondary">{keepUnitsOnLine(changeText)}</AppText>
        </View>
        <ValueText valueText={valueText} unitSymbol={unit.symbol} fontSize={44} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  trend: { flex: 1 },
  direction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
