import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ValueText } from '../../../components/ValueText';
import { DialFace } from './DialFace';
import { DIAL_HEIGHT, DIAL_WIDTH } from './dialGeometry';
import { DialNeedle } from './DialNeedle';
import type { TachometerProps } from './TachometerProps';

/** Keeps the arc clear of the tile's corner labels. */
const MAXIMUM_WIDTH_RATIO = 0.9;

export function TachometerDial({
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

const styles = StyleSheet.create({
  readout: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
