import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { TREND_APPEARANCE } from '../../components/trendAppearance';
import { getPressureTrend } from '../../domain/barometer/pressure';
import { type DisplayUnit, PRESSURE_UNITS } from '../../domain/units/displayUnits';
import { formatValue } from '../../domain/units/formatValue';
import { useBarometerStatus } from '../../hooks/useBarometerStatus';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import { getCurrentPressureHPa } from '../../store/barometerState';
import { ReadingTile } from './ReadingTile';

/** The tile shows whole hectopascals; the Barometer screen adds the decimal. */
const TILE_UNITS: Record<keyof typeof PRESSURE_UNITS, DisplayUnit> = {
  ...PRESSURE_UNITS,
  hPa: { ...PRESSURE_UNITS.hPa, decimalCount: 0 },
};

const CAPTION_BY_STATUS = {
  live: null,
  waiting: 'Reading…',
  silent: 'No data',
  unavailable: 'No sensor',
  needsPermission: 'Allow access',
};

export function PressureTile(): ReactElement {
  const unit = TILE_UNITS[useSetting('pressureUnit')];
  const status = useBarometerStatus();
  const valueText = useStoreValue('barometer', (state) =>
    formatValue(status === 'live' ? getCurrentPressureHPa(state) : null, unit),
  );
  const direction = useStoreValue(
    'barometer',
    ({ readings }) => getPressureTrend(readings)?.direction,
  );
  const trend = direction && TREND_APPEARANCE[direction];
  return (
    <ReadingTile
      icon="weather-partly-cloudy"
      label="Pressure"
      reading={{ valueText, unit, caption: CAPTION_BY_STATUS[status] }}
      isCaptionAction={status === 'needsPermission'}
      accessory={trend && <Icon name={trend.icon} size={18} />}
      accessoryText={trend?.label}
      pressHint="Opens the barometer"
      onPress={() => router.navigate('/barometer')}
    />
  );
}
