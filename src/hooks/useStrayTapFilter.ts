import { createContext, type RefObject, use, useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Less than it takes to read a new control and decide to press it. */
const DOUBLE_TAP_INTERVAL_MS = 750;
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
  registerTap(event: GestureResponderEvent): void;
  /** Whether the registered tap was stray. Each tap is reported once. */
  consumeStrayTap(): boolean;
}

/**
 * A tap often replaces the control under the finger, as Arm replaces Set anchor here, or moves it,
 * as the banner does. A quick second tap then lands on a control that the user has not seen: a stray tap.
 */
export function useStrayTapFilter(): StrayTapFilter {
  const controlId = useId();
  const lastTapRef = use(LastTapContext);
  const isStrayRef = useRef(false);
  return {
    registerTap({ nativeEvent }) {
      const tap = { controlId, x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: Date.now() };
      isStrayRef.current = lastTapRef.current !== null && isStrayTap(tap, lastTapRef.current);
      if (!isStrayRef.current) lastTapRef.current = tap;
    },
    consumeStrayTap() {
      const isStray = isStrayRef.current;
      isStrayRef.current = false;
      return isStray;
    },
  };
}
