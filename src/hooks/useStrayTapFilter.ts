import { createContext, type RefObject, use, useId, useRef } from 'react';

/** Less than it takes to read a new control and decide to press it. */
export const DOUBLE_TAP_INTERVAL_MS = 750;
const DOUBLE_TAP_DISTANCE = 24;

export interface Tap {
  controlId: string;
  x: number;
  y: number;
  timeMs: number;
}

/** The latest tap on any control. */
export const LastTapContext = createContext<RefObject<Tap | null>>({ current: null });

function isStrayTap(tap: Tap, previous: Tap): boolean {
  return (
    tap.controlId !== previous.controlId &&
    Math.abs(tap.timeMs - previous.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previous.x, tap.y - previous.y) < DOUBLE_TAP_DISTANCE
  );
}

interface StrayTapFilter {
  /** For `onPressIn`. The touch may still become a swipe or a scroll, which is not a tap. */
  registerTouch(event: { nativeEvent: { pageX: number; pageY: number } }): void;
  /** For `onPress`. Returns false for a stray tap. A screen reader's press has no touch, and passes. */
  acceptTap(): boolean;
}

/**
 * A tap often replaces the control under the finger, as Arm replaces Set anchor here, or moves it,
 * as the banner does. A quick second tap then lands on a control that the user has not seen: a stray tap.
 * With `isGuardingNextTap` false, the control may be followed by a quick tap on what it uncovers.
 */
export function useStrayTapFilter({ isGuardingNextTap = true } = {}): StrayTapFilter {
  const controlId = useId();
  const lastTapRef = use(LastTapContext);
  const touchRef = useRef<Tap | null>(null);
  return {
    registerTouch({ nativeEvent: { pageX, pageY } }) {
      touchRef.current = { controlId, x: pageX, y: pageY, timeMs: Date.now() };
    },
    acceptTap() {
      const tap = touchRef.current;
      touchRef.current = null;
      if (tap && lastTapRef.current && isStrayTap(tap, lastTapRef.current)) return false;
      if (isGuardingNextTap) lastTapRef.current = tap;
      return true;
    },
  };
}
