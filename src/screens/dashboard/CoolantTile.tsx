import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { describeReading } from '../../components/Statistic';
import { ValueText } from '../../components/ValueText';
import { getCoolantStatus } from '../../domain/engine/coolant';
import { TEMPERATURE_UNITS } from '../../domain/units/displayUnits';
import { formatValueWithUnit } from '../../domain/units/formatValue';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { CoolantTrend } from './CoolantTrend';
import { TileFrame } from './TileFrame';
import { useEngineReading, useHasOpenFault } from './useEngineReading';

const APPEARANCE_BY_STATUS = {
  normal: { icon: 'coolant-temperature', tone: undefined, notePrefix: 'Alarm at' },
  hot: { icon: 'thermometer-alert', tone: 'warning', notePrefix: 'Running hot · limit' },
  overheating: { icon: 'alert-octagon', tone: 'critical', notePrefix: 'Overheating · limit' },
} as const;

const CONNECT_NOTE = 'Connect a module';

export function CoolantTile(): ReactElement {
  const coolantWarnC = useSetting('coolantWarnC');
  const unit = TEMPERATURE_UNITS[useSetting('tempUnit')];
  const { valueText, caption } = useEngineReading('coolantC', unit);
  const hasOpenFault = useHasOpenFault('COOLANT-HIGH');
  const status = useStoreValue('engine', ({ sample }) =>
    getCoolantStatus(sample.coolantC, coolantWarnC, hasOpenFault),
  );
  const { icon, tone, notePrefix } = APPEARANCE_BY_STATUS[status];
  const isUnprotected = caption !== null && status === 'normal';
  const note = isUnprotected
    ? 'No alarm without data'
    : `${notePrefix} ${formatValueWithUnit(coolantWarnC, unit)}`;
  const hasModule = useStoreValue('settings', (state) => state.rememberedModuleId !== null);
  const isLandscape = useIsLandscape();

  return (
    <TileFrame
      icon={icon}
      label="Coolant"
      note={hasModule ? note : CONNECT_NOTE}
      noteTone={hasModule ? tone : 'accent'}
      pressHint={CONNECT_NOTE}
      onPress={hasModule ? undefined : () => router.navigate('/module')}
      tone={tone}
      spokenText={describeReading('Coolant', valueText, unit, caption ?? note)}
    >
      <View style={[styles.body, !isLandscape && styles.spaciousBody]}>
        <View style={styles.trend}>
          {caption === null ? (
            <CoolantTrend tone={tone ?? 'accent'} />
          ) : (
            <AppText variant="caption" tone="secondary" style={styles.caption}>
              {caption}
            </AppText>
          )}
        </View>
        <View style={styles.value}>
          <ValueText
            valueText={valueText}
            unitSymbol={unit.symbol}
            fontSize={isLandscape ? 48 : 58}
            tone={tone}
          />
        </View>
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: SPACING.sm, marginTop: 2 },
  spaciousBody: { marginTop: SPACING.sm - 2 },
  trend: { flex: 1, justifyContent: 'flex-end' },
  caption: { marginBottom: SPACING.xs },
  // Three digits wide, so that the trend keeps its width when the value passes 99.
  value: { minWidth: 138, alignItems: 'flex-end' },
});
