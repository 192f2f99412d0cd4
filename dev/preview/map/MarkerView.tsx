import { type ReactElement, useState } from 'react';

import type { MapMarker } from '../../../src/platform/MapView';
import { toCoordinate } from '../../simulator/chart';
import { usePointerGesture } from './usePointerGesture';
import { projectCoordinate, type ScreenPoint, unprojectPoint, type Viewport } from './viewport';

export function MarkerView(props: { marker: MapMarker; viewport: Viewport }): ReactElement {
  const { marker, viewport } = props;
  const { width, height, headingDeg, onPress, onDragEnd } = marker;
  const [dragPoint, setDragPoint] = useState<ScreenPoint | null>(null);
  const point = dragPoint ?? projectCoordinate(viewport, marker.coordinate);
  const gestureHandlers = usePointerGesture({
    onPress,
    onDrag: (offset) => {
      if (!onDragEnd) return;
      setDragPoint((previousPoint) => {
        const { x, y } = previousPoint ?? point;
        return { x: x + offset.x, y: y + offset.y };
      });
    },
    onDragEnd: () => {
      onDragEnd?.(toCoordinate(unprojectPoint(viewport, point)));
      setDragPoint(null);
    },
  });
  const isInteractive = onPress !== undefined || onDragEnd !== undefined;

  return (
    <div
      role={isInteractive ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      {...gestureHandlers}
      style={{
        position: 'absolute',
        left: point.x - width / 2,
        top: point.y - height / 2,
        width,
        height,
        display: 'flex',
        flexDirection: 'column',
        alignItems: 'center',
        justifyContent: 'center',
        rotate: headingDeg === undefined ? undefined : `${headingDeg - viewport.headingDeg}deg`,
        pointerEvents: isInteractive ? 'auto' : 'none',
        cursor: 'pointer',
      }}
    >
      {marker.content}
    </div>
  );
}
