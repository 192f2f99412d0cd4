import { type DOMAttributes, useRef } from 'react';

import type { ScreenPoint } from './viewport';

const LONG_PRESS_DELAY_MS = 500;
const DRAG_THRESHOLD_PX = 4;

interface GestureCallbacks {
  onPress?: () => void;
  /** `point` is relative to the element. */
  onLongPress?: (point: ScreenPoint) => void;
  /** `offset` is the movement since the previous call. */
  onDrag?: (offset: ScreenPoint) => void;
  onDragEnd?: () => void;
}

interface Gesture {
  phase: 'press' | 'longPress' | 'drag';
  lastPoint: ScreenPoint;
  longPressTimerId?: number;
}

/** Returns the handlers that tell a press, a long press and a drag apart on one element. */
export function usePointerGesture(callbacks: GestureCallbacks): DOMAttributes<HTMLElement> {
  const gestureRef = useRef<Gesture | null>(null);

  function endGesture(): Gesture['phase'] | undefined {
    const gesture = gestureRef.current;
    gestureRef.current = null;
    window.clearTimeout(gesture?.longPressTimerId);
    return gesture?.phase;
  }

  return {
    onPointerDown(event) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      const { left, top } = event.currentTarget.getBoundingClientRect();
      const point = { x: event.clientX, y: event.clientY };
      const gesture: Gesture = { phase: 'press', lastPoint: point };
      gesture.longPressTimerId = window.setTimeout(() => {
        if (gesture.phase !== 'press') return;
        gesture.phase = 'longPress';
        callbacks.onLongPress?.({ x: point.x - left, y: point.y - top });
      }, LONG_PRESS_DELAY_MS);
      gestureRef.current = gesture;
    },
    onPointerMove({ clientX, clientY }) {
      const gesture = gestureRef.current;
      if (!gesture) return;
      const offset = { x: clientX - gesture.lastPoint.x, y: clientY - gesture.lastPoint.y };
      if (gesture.phase !== 'drag' && Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD_PX) return;
      gesture.phase = 'drag';
      gesture.lastPoint = { x: clientX, y: clientY };
      callbacks.onDrag?.(offset);
    },
    onPointerUp() {
      const phase = endGesture();
      if (phase === 'press') callbacks.onPress?.();
      if (phase === 'drag') callbacks.onDragEnd?.();
    },
    onPointerCancel: endGesture,
  };
}
