import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { describeReading } from '../../components/Statistic';
import { ValueText } from '../../components/ValueText';
import { formatHeading, getCourseDeg } from '../../domain/navigation/heading';
import { MISSING_VALUE_TEXT } from '../../domain/units/formatValue';
import { useSpeedReading } from '../../hooks/useSpeedReading';
import { useStoreValue } from '../../hooks/useStoreValue';
import { getCurrentFix } from '../../store/positionState';
import { SPACING } from '../../theme/metrics';

const LABEL = 'Speed over ground';

export function SpeedCard(): ReactElement {
  const { valueText, unit, caption } = useSpeedReading();
  const courseText = useStoreValue('position', (state) => {
    const courseDeg = getCourseDeg(getCurrentFix(state));
    return `Course ${courseDeg === null ? MISSING_VALUE_TEXT : formatHeading(courseDeg)}`;
  });
  const footerText = caption ?? courseText;
  return (
    <Panel
      accessible
      aria-label={describeReading(LABEL, valueText, unit, footerText)}
      style={styles.card}
    >
      <AppText variant="label" tone="secondary">
        {LABEL}
      </AppText>
      <View style={styles.reading}>
        <ValueText valueText={valueText} unitSymbol={unit.symbol} fontSize={44} />
        <AppText variant="caption" tone="secondary">
          {footerText}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 2, padding: SPACING.md },
  reading: { alignItems: 'flex-end' },
});
