import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { describeReading } from '../../components/Statistic';
import { ValueText } from '../../components/ValueText';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { SPACING } from '../../theme/metrics';
import { TileFrame, type TileFrameProps } from './TileFrame';
import type { Reading } from './useEngineReading';

/** A longer number, counting an accessory as one digit, is set smaller to fit a 360-point screen. */
const MAXIMUM_FULL_SIZE_LENGTH = 5;

interface ReadingTileProps extends Omit<TileFrameProps, 'spokenText' | 'style'> {
  reading: Reading;
  /** Drawn left of the value while there is no caption. */
  accessory?: ReactNode;
  /** What `accessory` shows, for screen readers. */
  accessoryText?: string;
  /** Draws the caption as a link, because pressing the tile resolves it. */
  isCaptionAction?: boolean;
}

/** A half-width tile with one number. */
export function ReadingTile({
  reading: { valueText, unit, caption },
  accessory,
  accessoryText,
  isCaptionAction = false,
  ...frameProps
}: ReadingTileProps): ReactElement {
  const { label, note, tone } = frameProps;
  const isLandscape = useIsLandscape();
  const contentLength = valueText.length + (accessory ? 1 : 0);
  return (
    <TileFrame
      {...frameProps}
      spokenText={describeReading(label, valueText, unit, caption ?? note ?? accessoryText)}
      style={styles.tile}
    >
      <View style={[styles.body, !isLandscape && styles.spaciousBody]}>
        <View style={styles.accessory}>
          {caption === null ? (
            accessory
          ) : (
            <AppText variant="caption" tone={isCaptionAction ? 'accent' : 'secondary'}>
              {caption}
            </AppText>
          )}
        </View>
        <ValueText
          valueText={valueText}
          unitSymbol={unit.symbol}
          fontSize={isLandscape || contentLength > MAXIMUM_FULL_SIZE_LENGTH ? 27 : 32}
          tone={tone}
        />
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  body: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, minHeight: 32 },
  spaciousBody: { minHeight: 42 },
  accessory: { flex: 1, paddingBottom: SPACING.xs },
});
