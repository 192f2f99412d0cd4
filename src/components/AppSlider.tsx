import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { TOUCH_TARGET } from '../theme/metrics';

interface AppSliderProps extends Omit<SliderProps, 'ref'> {
  label: string;
  /** The current value with its unit, for screen readers. */
  valueText: string;
}

export function AppSlider({
  label,
  valueText,
  style,
  ...sliderProps
}: AppSliderProps): ReactElement {
  const { accentColor, borderColor } = usePalette();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      tapToSeek
      minimumTrackTintColor={accentColor}
      maximumTrackTintColor={borderColor}
      thumbTintColor={accentColor}
      thumbSize={24}
      {...sliderProps}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET.minimum },
});
