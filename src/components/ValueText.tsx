import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MISSING_VALUE_TEXT } from '../domain/units/formatValue';
import type { Tone } from '../theme/palettes';
import { FONT_FAMILY, getValueStyle } from '../theme/typography';
import { AppText } from './AppText';

interface ValueTextProps {
  valueText: string;
  unitSymbol?: string;
  fontSize: number;
  tone?: Tone;
  /** For a small figure in a row that can wrap. */
  allowFontScaling?: boolean;
}

const UnitText = memo(function UnitText({
  symbol,
  fontSize,
  allowFontScaling,
}: {
  symbol: string;
  fontSize: number;
  allowFontScaling: boolean;
}): ReactElement {
  return (
    <AppText
      allowFontScaling={allowFontScaling}
      variant="control"
      tone="secondary"
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
    >
      {symbol}
    </AppText>
  );
});

/** An instrument's number with its unit. Its container sets its size, so by default it ignores text scaling. */
export function ValueText({
  valueText,
  unitSymbol,
  fontSize,
  tone = 'primary',
  allowFontScaling = false,
}: ValueTextProps): ReactElement {
  const isMissing = valueText === MISSING_VALUE_TEXT;
  const unitFontSize = Math.max(12, Math.round(Math.min(22, fontSize * 0.44)));
  return (
    <View style={styles.row}>
      <AppText
        allowFontScaling={allowFontScaling}
        tone={isMissing ? 'secondary' : tone}
        style={[getValueStyle(fontSize), isMissing && styles.missingValue]}
      >
        {valueText}
      </AppText>
      {unitSymbol !== undefined && (
        <UnitText symbol={unitSymbol} fontSize={unitFontSize} allowFontScaling={allowFontScaling} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  missingValue: { fontFamily: FONT_FAMILY.regular },
});
