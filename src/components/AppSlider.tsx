import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { TOUCH_TARGET } from '../theme/metrics';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Android measures the slider without a custom thumb size, and would clip the thumb. */
const THUMB_SIZE = Platform.select({ android: undefined, default: 24 });

interface AppSliderProps extends Pick<
  SliderProps,
  'minimumValue' | 'disabled' | 'onSlidingStart' | 'onSlidingComplete' | 'style'
> {
  label: string;
  value: number;
  /** The current value with its unit, for screen readers. */
  valueText: string;
  maximumValue: number;
  /** The library allocates one element per step on every render, so keep the step count low. */
  step: number;
  /** One screen-reader adjustment; `step` by default. */
  adjustmentStep?: number;
  onValueChange: (value: number) => void;
}

/** The wrapper is the accessible control, because VoiceOver cannot adjust the library's own view. */
export function AppSlider({
  label,
  valueText,
  adjustmentStep,
  style,
  ...sliderProps
}: AppSliderProps): ReactElement {
  const { accentColor, borderColor } = usePalette();
  const { value, minimumValue = 0, maximumValue, step, disabled, onValueChange } = sliderProps;

  function adjustValue(actionName: string): void {
    const adjustedValue = value + (actionName === 'increment' ? 1 : -1) * (adjustmentStep ?? step);
    onValueChange(Math.min(maximumValue, Math.max(minimumValue, adjustedValue)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={disabled}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => adjustValue(nativeEvent.actionName)}
      style={style}
    >
      <View aria-hidden>
        <Slider
          testID={label}
          tapToSeek
          minimumTrackTintColor={accentColor}
          maximumTrackTintColor={borderColor}
          thumbTintColor={accentColor}
          thumbSize={THUMB_SIZE}
          {...sliderProps}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET.minimum },
});
