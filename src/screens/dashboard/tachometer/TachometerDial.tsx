import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ValueText } from '../../../components/ValueText';
import type { Size } from '../../../hooks/useLayoutSize';
import { DialFace } from './DialFace';
import { DIAL_HEIGHT, DIAL_WIDTH } from './dialGeometry';
import { DialNeedle } from './DialNeedle';
import type { TachometerProps } from './TachometerProps';

/** Keeps the arc clear of the tile's corner labels. */
const MAXIMUM_WIDTH_RATIO = 0.9;

/** In a tile that is shorter than this, the number inside the dial would be too small to read. */
const MINIMUM_INSET_READOUT_HEIGHT = 135;
const SIDE_READOUT_WIDTH = 124;
/** The width of the tile's label, which the dial stays clear of. */
const LABEL_WIDTH = 56;

function DialWithSideReadout({ width, height, valueText, tone }: TachometerProps): ReactElement {
  const dialWidth = width - SIDE_READOUT_WIDTH - LABEL_WIDTH;
  const scale = Math.min(dialWidth / DIAL_WIDTH, height / DIAL_HEIGHT);
  return (
    <View style={styles.row}>
      <View style={{ width: DIAL_WIDTH * scale, height: DIAL_HEIGHT * scale }}>
        <DialFace scale={scale} isLive />
        <DialNeedle scale={scale} />
      </View>
      <View style={styles.sideReadout}>
        <ValueText valueText={valueText} fontSize={valueText.length > 4 ? 34 : 42} tone={tone} />
      </View>
    </View>
  );
}

function DialWithInsetReadout({
  width,
  height,
  valueText,
  caption,
  tone,
}: TachometerProps): ReactElement {
  const scale = Math.min((width * MAXIMUM_WIDTH_RATIO) / DIAL_WIDTH, height / DIAL_HEIGHT);
  const isLive = caption === null;
  const fontSize = (valueText.length > 4 ? 38 : 46) * scale;
  return (
    <View style={{ width: DIAL_WIDTH * scale, height: DIAL_HEIGHT * scale }}>
      <DialFace scale={scale} isLive={isLive} />
      {isLive && <DialNeedle scale={scale} />}
      <View style={[styles.readout, { bottom: (isLive ? 0 : 32) * scale }]}>
        <ValueText valueText={valueText} fontSize={fontSize} tone={tone} />
        {!isLive && (
          <AppText variant="caption" tone="secondary" allowFontScaling={false}>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function hasSideReadout({ width, height }: Size, caption: string | null): boolean {
  const isShortAndWide =
    height < MINIMUM_INSET_READOUT_HEIGHT && width > 2 * MINIMUM_INSET_READOUT_HEIGHT;
  return isShortAndWide && caption === null;
}

export function TachometerDial(props: TachometerProps): ReactElement {
  const Dial = hasSideReadout(props, props.caption) ? DialWithSideReadout : DialWithInsetReadout;
  return <Dial {...props} />;
}

const styles = StyleSheet.create({
  row: { alignSelf: 'flex-end', flexDirection: 'row', alignItems: 'flex-end' },
  sideReadout: { width: SIDE_READOUT_WIDTH, alignItems: 'flex-end' },
  readout: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
