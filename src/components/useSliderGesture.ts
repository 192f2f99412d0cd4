import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

export const THUMB_SIZE = 24;
/** Less than a scroll view's threshold, so that a sideways drag reaches the slider first. */
const DRAG_THRESHOLD = 5;
const SCROLL_THRESHOLD = 10;

export interface SliderOptions {
  label: string;
  value: number;
  minimumValue?: number;
  maximumValue: number;
  /** The library allocates one element per step on every render, so keep the step count low. */
  step: number;
  isDisabled?: boolean;
  /** Receives each value during a drag. */
  onDrag: (value: number) => void;
  /** Receives the value at the end of a drag, after a tap, and from a screen reader. */
  onCommit: (value: number) => void;
}

/**
 * A tap selects the value under the finger. A drag moves the thumb from where it is, so that
 * touching it off center does not change the value.
 */
export function useSliderGesture(
  {
    label,
    value,
    minimumValue = 0,
    maximumValue,
    step,
    isDisabled,
    onDrag,
    onCommit,
  }: SliderOptions,
  width: number,
): { gesture: ComposedGesture; isPressed: boolean } {
  const [isPressed, setIsPressed] = useState(false);
  const dragStartX = useSharedValue(0);
  const xScale = scaleLinear(
    [minimumValue, maximumValue],
    [THUMB_SIZE / 2, width - THUMB_SIZE / 2],
  );

  function getValueAt(x: number): number {
    const steppedValue = Math.round(xScale.invert(x) / step) * step;
    return Math.min(maximumValue, Math.max(minimumValue, steppedValue));
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`${label} drag`)
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onBegin(() => setIsPressed(true))
    .onStart(() => dragStartX.set(xScale(value)))
    .onUpdate(({ translationX }) => onDrag(getValueAt(dragStartX.get() + translationX)))
    .onEnd(({ translationX }) => onCommit(getValueAt(dragStartX.get() + translationX)))
    .onFinalize(() => setIsPressed(false));
  const tapGesture = Gesture.Tap()
    .withTestId(`${label} tap`)
    .enabled(!isDisabled)
    .runOnJS(true)
    .maxDistance(SCROLL_THRESHOLD)
    .onStart(({ x }) => {
      if (Math.abs(x - xScale(value)) > THUMB_SIZE / 2) onCommit(getValueAt(x));
    });
  return { gesture: Gesture.Race(dragGesture, tapGesture), isPressed };
}
