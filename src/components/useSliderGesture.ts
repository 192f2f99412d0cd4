import { scaleLinear } from 'd3-scale';
import { useRef, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { useStrayTapFilter } from '../hooks/useStrayTapFilter';
import { TOUCH_TARGET } from '../theme/metrics';

export const THUMB_SIZE = 24;
/** Less than a scroll view's threshold, so that a sideways drag reaches the slider first. */
const DRAG_THRESHOLD = 5;
const SCROLL_THRESHOLD = 10;
/** The library's default of 500 ms would ignore a slow press. */
const TAP_TIMEOUT_MS = 3000;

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
  /** Receives the final value of a drag, a tap or an adjustment. A cancelled drag ends on its first value. */
  onCommit: (value: number) => void;
}

/** The thumb goes to the finger. Touching the thumb itself off center does not move it. */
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
  const { registerTouch, acceptTap } = useStrayTapFilter();
  const dragStartRef = useRef({ value, thumbOffsetX: 0 });
  const xScale = scaleLinear(
    [minimumValue, maximumValue],
    [THUMB_SIZE / 2, width - THUMB_SIZE / 2],
  );

  function getValueAt(x: number): number {
    const steppedValue = Math.round(xScale.invert(x) / step) * step;
    return Math.min(maximumValue, Math.max(minimumValue, steppedValue));
  }

  function isOnThumb(x: number): boolean {
    return Math.abs(x - xScale(value)) <= TOUCH_TARGET.minimum / 2;
  }

  function beginDrag({ x }: { x: number }): void {
    dragStartRef.current = { value, thumbOffsetX: isOnThumb(x) ? xScale(value) - x : 0 };
    setIsPressed(true);
  }

  function updateDrag({ x }: { x: number }): void {
    onDrag(getValueAt(x + dragStartRef.current.thumbOffsetX));
  }

  function endDrag({ x }: { x: number }, isCompleted: boolean): void {
    const dragStart = dragStartRef.current;
    onCommit(isCompleted ? getValueAt(x + dragStart.thumbOffsetX) : dragStart.value);
  }

  /* eslint-disable react-hooks/refs -- The gesture calls these handlers on events, not during render. */
  const dragGesture = Gesture.Pan()
    .withTestId(`${label} drag`)
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onBegin(beginDrag)
    .onUpdate(updateDrag)
    .onEnd(endDrag)
    .onFinalize(() => setIsPressed(false));
  /* eslint-enable react-hooks/refs */
  const tapGesture = Gesture.Tap()
    .withTestId(`${label} tap`)
    .enabled(!isDisabled)
    .runOnJS(true)
    .maxDistance(SCROLL_THRESHOLD)
    .maxDuration(TAP_TIMEOUT_MS)
    .onStart(({ x, absoluteX, absoluteY }) => {
      registerTouch({ nativeEvent: { pageX: absoluteX, pageY: absoluteY } });
      if (acceptTap() && !isOnThumb(x)) onCommit(getValueAt(x));
    });
  return { gesture: Gesture.Race(dragGesture, tapGesture), isPressed };
}
