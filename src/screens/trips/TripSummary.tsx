import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ValueText } from '../../components/ValueText';
import { suppressSpeedNoise } from '../../domain/navigation/fix';
import { formatDuration } from '../../domain/time/formatTime';
import { getTripDurationMs, type Trip } from '../../domain/trips/trip';
import { DISTANCE_UNITS, SPEED_UNITS } from '../../domain/units/displayUnits';
import { formatValue } from '../../domain/units/formatValue';
import { useSetting } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { TrackThumbnail } from './TrackThumbnail';

const FIGURE_PROPS = { fontSize: 16, allowFontScaling: true };

export function TripSummary({ trip }: { trip: Trip }): ReactElement {
  const speedUnitKey = useSetting('speedUnit');
  const speedUnit = SPEED_UNITS[speedUnitKey];
  const distanceUnit = DISTANCE_UNITS[speedUnitKey];
  return (
    <View style={styles.row}>
      <TrackThumbnail outline={trip.outline} />
      <View style={styles.text}>
        <AppText variant="heading">{trip.name}</AppText>
        <AppText variant="caption" tone="secondary">
          {format(trip.startedAtMs, 'EEE d MMM, HH:mm')}
        </AppText>
        <View style={styles.figures}>
          <ValueText valueText={formatDuration(getTripDurationMs(trip))} {...FIGURE_PROPS} />
          <ValueText
            valueText={formatValue(trip.distanceM, distanceUnit)}
            unitSymbol={distanceUnit.symbol}
            {...FIGURE_PROPS}
          />
          <ValueText
            valueText={formatValue(suppressSpeedNoise(trip.maxSpeedMs), speedUnit)}
            unitSymbol={`${speedUnit.symbol} max`}
            {...FIGURE_PROPS}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: SPACING.sm - 2,
  },
});
