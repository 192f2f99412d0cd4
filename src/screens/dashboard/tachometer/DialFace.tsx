import { range } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { usePalette } from '../../../hooks/usePalette';
import { useSetting } from '../../../hooks/useStoreValue';
import {
  ARC_THICKNESS,
  DIAL_HEIGHT,
  DIAL_VIEW_BOX,
  DIAL_WIDTH,
  getArcPath,
  getDialPoint,
  getDialRatio,
} from './dialGeometry';

const MINOR_TICK_RPM = 250;
const MAJOR_TICK_RPM = 1000;
const TICK_OUTER_RADIUS = 117;
const NUMERAL_RADIUS = 92;
const NUMERAL_BOX_SIZE = 24;

interface DialFaceProps {
  scale: number;
  isLive: boolean;
}

/** The track, redline arc, ticks and numerals. It does not re-render with the rpm. */
export const DialFace = memo(function DialFace({ scale, isLive }: DialFaceProps): ReactElement {
  const palette = usePalette();
  const rpmMax = useSetting('rpmMax');
  const rpmRedline = useSetting('rpmRedline');
  const arcProps = { fill: 'none', strokeWidth: ARC_THICKNESS };

  function renderTick(rpm: number): ReactElement {
    const isMajor = rpm % MAJOR_TICK_RPM === 0;
    const outer = getDialPoint(rpm / rpmMax, TICK_OUTER_RADIUS);
    const inner = getDialPoint(rpm / rpmMax, TICK_OUTER_RADIUS - (isMajor ? 12 : 5));
    const normalColor = isMajor ? palette.primaryTextColor : palette.secondaryTextColor;
    return (
      <Line
        key={rpm}
        x1={outer.x}
        y1={outer.y}
        x2={inner.x}
        y2={inner.y}
        stroke={rpm >= rpmRedline ? palette.criticalColor : normalColor}
        strokeWidth={isMajor ? 2.5 : 1}
      />
    );
  }

  function renderNumeral(rpm: number): ReactElement {
    const { x, y } = getDialPoint(rpm / rpmMax, NUMERAL_RADIUS);
    const offset = NUMERAL_BOX_SIZE / 2;
    const position = { left: x * scale - offset, top: y * scale - offset };
    return (
      <AppText
        key={rpm}
        variant="control"
        tone={rpm >= rpmRedline ? 'critical' : 'secondary'}
        allowFontScaling={false}
        style={[styles.numeral, position, { fontSize: Math.min(18, Math.max(10, 16 * scale)) }]}
      >
        {rpm / MAJOR_TICK_RPM}
      </AppText>
    );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={DIAL_WIDTH * scale} height={DIAL_HEIGHT * scale} viewBox={DIAL_VIEW_BOX}>
        <Path d={getArcPath(0, 1)} stroke={palette.controlColor} {...arcProps} />
        <Path
          d={getArcPath(getDialRatio(rpmRedline, rpmMax), 1)}
          stroke={palette.criticalFillColor}
          strokeOpacity={isLive ? 1 : 0.35}
          {...arcProps}
        />
        {range(0, rpmMax + 1, MINOR_TICK_RPM).map(renderTick)}
      </Svg>
      {range(0, rpmMax + 1, MAJOR_TICK_RPM).map(renderNumeral)}
    </View>
  );
});

const styles = StyleSheet.create({
  numeral: {
    position: 'absolute',
    width: NUMERAL_BOX_SIZE,
    lineHeight: NUMERAL_BOX_SIZE,
    textAlign: 'center',
  },
});
