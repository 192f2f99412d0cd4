import { scaleLinear } from 'd3-scale';
import { useRef, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { useStrayTapFilter } from '../hooks/useStrayTapFilter';
import { TOUCH_TARGET } from '../theme/metrics';

export const THUMB_SIZE = 24;
/** In points. Moving this far horizontally starts a drag; vertically, it leaves the touch to a scroll view. */
const MOVE_THRESHOLD = 8;
/** The library's default of 500 ms would ignore a slow press. */
const TAP_TIMEOUT_MS = 3000;

/** `x` is relative to the slider, and the others to the window. */
interface TouchPoint {
  x: number;
  absoluteX: number;
  absoluteY: number;
}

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

  function beginDrag({ x }: TouchPoint): void {
    dragStartRef.current = { value, thumbOffsetX: isOnThumb(x) ? xScale(value) - x : 0 };
    setIsPressed(true);
  }

  function updateDrag({ x }: TouchPoint): void {
    onDrag(getValueAt(x + dragStartRef.current.thumbOffsetX));
  }

  /** The end of a drag is filtered too, because a tap that moves past `MOVE_THRESHOLD` becomes a drag. */
  function acceptRelease({ absoluteX, absoluteY }: TouchPoint): boolean {
    registerTouch({ nativeEvent: { pageX: absoluteX, pageY: absoluteY } });
    return acceptTap();
  }

  function endDrag(point: TouchPoint, isCompleted: boolean): void {
    const dragStart = dragStartRef.current;
    const isAccepted = isCompleted && acceptRelease(point);
    onCommit(isAccepted ? getValueAt(point.x + dragStart.thumbOffsetX) : dragStart.value);
  }

  /* eslint-disable react-hooks/refs -- The gesture calls these handlers on events, not during render. */
  const dragGesture = Gesture.Pan()
    .withTestId(`${label} drag`)
    .enabled(!isDisabled)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-MOVE_THRESHOLD, MOVE_THRESHOLD])
    .failOffsetY([-MOVE_THRESHOLD, MOVE_THRESHOLD])
    .onBegin(beginDrag)
    .onUpdate(updateDrag)
    .onEnd(endDrag)
    .onFinalize(() => setIsPressed(false));
  /* eslint-enable react-hooks/refs */
  const tapGesture = Gesture.Tap()
    .withTestId(`${label} tap`)
    .enabled(!isDisabled)
    .runOnJS(true)
    .maxDistance(MOVE_THRESHOLD)
    .maxDuration(TAP_TIMEOUT_MS)
    .onStart((point) => {
      if (acceptRelease(point) && !isOnThumb(point.x)) onCommit(getValueAt(point.x));
    });
  return { gesture: Gesture.Race(dragGesture, tapGesture), isPressed };
}
