import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { usePalette } from '../hooks/usePalette';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../theme/metrics';
import { type SliderOptions, THUMB_SIZE, useSliderGesture } from './useSliderGesture';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AppSliderProps extends SliderOptions {
  /** The current value with its unit, for screen readers. */
  valueText: string;
  /** One screen-reader adjustment; `step` by default. */
  adjustmentStep?: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * The platform's slider only draws. Its wrapper takes the input, because the library's view is
 * shorter than a touch target and VoiceOver cannot adjust it.
 */
export function AppSlider({
  valueText,
  adjustmentStep,
  style,
  ...options
}: AppSliderProps): ReactElement {
  const { label, value, minimumValue = 0, maximumValue, step, isDisabled, onCommit } = options;
  const { accentColor, borderColor } = usePalette();
  const [{ width }, handleLayout] = useLayoutSize();
  const { gesture, isPressed } = useSliderGesture(options, width);

  function adjustValue(actionName: string): void {
    const adjustedValue = value + (actionName === 'increment' ? 1 : -1) * (adjustmentStep ?? step);
    onCommit(Math.min(maximumValue, Math.max(minimumValue, adjustedValue)));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        aria-disabled={isDisabled}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => adjustValue(nativeEvent.actionName)}
        onLayout={handleLayout}
        style={[styles.target, style]}
      >
        <View aria-hidden style={[styles.drawing, isPressed && styles.pressed]}>
          <Slider
            testID={label}
            {...{ value, minimumValue, maximumValue, step }}
            disabled={isDisabled}
            minimumTrackTintColor={accentColor}
            maximumTrackTintColor={borderColor}
            thumbTintColor={accentColor}
            // Android measures the slider without a custom thumb size, and would clip the thumb.
            thumbSize={Platform.OS === 'android' ? undefined : THUMB_SIZE}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET.minimum, justifyContent: 'center' },
  drawing: { pointerEvents: 'none' },
  pressed: { opacity: PRESSED_OPACITY },
});
