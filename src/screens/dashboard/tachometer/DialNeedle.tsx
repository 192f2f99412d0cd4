import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useStoreValue';
import {
  ARC_LENGTH,
  ARC_THICKNESS,
  DIAL_CENTER,
  DIAL_HEIGHT,
  DIAL_VIEW_BOX,
  DIAL_WIDTH,
  getArcPath,
  getDialRatio,
  START_DEG,
  SWEEP_DEG,
} from './dialGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Slightly longer than the 100 ms between rpm frames, so that the needle never pauses. */
const NEEDLE_TIMING = { duration: 150, easing: Easing.linear };
/** Android redraws the whole SVG in software when the arc changes, so the arc moves in steps. */
const ARC_STEP_COUNT = 200;
const NEEDLE_PATH = `M${DIAL_CENTER - 1.2} 0h2.4l3 ${DIAL_CENTER}l-4.2 17l-4.2 -17Z`;

/** The needle and the lit arc. They move on the UI thread; a frame causes no React render here. */
export const DialNeedle = memo(function DialNeedle({ scale }: { scale: number }): ReactElement {
  const { accentColor, panelColor, primaryTextColor } = usePalette();
  const { engine } = useServices().stores;
  const rpmMax = useSetting('rpmMax');
  const redlineRatio = getDialRatio(useSetting('rpmRedline'), rpmMax);
  const ratio = useSharedValue(getDialRatio(engine.getState().sample.rpm ?? 0, rpmMax));

  useEffect(() => {
    const moveNeedle = (rpm: number | null): void =>
      ratio.set(withTiming(getDialRatio(rpm ?? 0, rpmMax), NEEDLE_TIMING));
    moveNeedle(engine.getState().sample.rpm);
    return engine.subscribe(({ sample }, previous) => {
      if (sample.rpm !== previous.sample.rpm) moveNeedle(sample.rpm);
    });
  }, [engine, ratio, rpmMax]);

  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${START_DEG + ratio.get() * SWEEP_DEG}deg` }],
  }));
  // The lit arc stops at the redline, which stays red.
  const litRatio = useDerivedValue(() =>
    Math.min(redlineRatio, Math.round(ratio.get() * ARC_STEP_COUNT) / ARC_STEP_COUNT),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - litRatio.get()),
  }));

  const side = DIAL_WIDTH * scale;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={side} height={DIAL_HEIGHT * scale} viewBox={DIAL_VIEW_BOX}>
        <AnimatedPath
          d={getArcPath(0, 1)}
          fill="none"
          stroke={accentColor}
          strokeWidth={ARC_THICKNESS}
          strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
          animatedProps={arcProps}
        />
      </Svg>
      <Animated.View style={[styles.needle, { width: side, height: side }, needleStyle]}>
        <Svg width={side} height={side} viewBox={`0 0 ${DIAL_WIDTH} ${DIAL_WIDTH}`}>
          <Path d={NEEDLE_PATH} fill={primaryTextColor} />
          <Circle
            cx={DIAL_CENTER}
            cy={DIAL_CENTER}
            r={8.5}
            fill={panelColor}
            stroke={primaryTextColor}
            strokeWidth={3}
          />
        </Svg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  needle: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
