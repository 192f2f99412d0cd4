import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayUnit } from '../domain/units/displayUnits';
import { MISSING_VALUE_TEXT } from '../domain/units/formatValue';
import { AppText } from './AppText';
import { ValueText } from './ValueText';

type UnitNames = Pick<DisplayUnit, 'symbol' | 'spokenName'>;

/** The screen-reader text of a reading, for example "Coolant, 80 degrees Celsius". */
export function describeReading(
  label: string,
  valueText: string,
  unit?: UnitNames,
  caption?: string | null,
): string {
  const spokenValue = unit ? `${valueText} ${unit.spokenName}` : valueText;
  const parts = valueText === MISSING_VALUE_TEXT ? [caption ?? 'no value'] : [spokenValue, caption];
  return [label, ...parts].filter(Boolean).join(', ');
}

interface StatisticProps {
  label: string;
  valueText: string;
  unit?: UnitNames;
  /** Replaces the unit while the value is missing. */
  missingCaption?: string;
}

/** A labelled number; several share a row equally. */
export function Statistic({
  label,
  valueText,
  unit,
  missingCaption,
}: StatisticProps): ReactElement {
  const caption = valueText === MISSING_VALUE_TEXT ? missingCaption : undefined;
  // Seven digits, such as a day's frame count, still fit a third of a 360-point screen.
  const fontSize = Math.min(24, 150 / valueText.length);
  return (
    <View
      accessible
      aria-label={describeReading(label, valueText, unit, caption)}
      style={styles.column}
    >
      <AppText variant="label" tone="secondary" numberOfLines={1}>
        {label}
      </AppText>
      <ValueText valueText={valueText} unitSymbol={caption ?? unit?.symbol} fontSize={fontSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 4 },
});
