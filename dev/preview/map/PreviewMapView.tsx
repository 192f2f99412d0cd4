import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../../src/platform/MapView';
import { toCoordinate } from '../../simulator/chart';
import { ImageryLayer } from './ImageryLayer';
import { MarkerView } from './MarkerView';
import { ShapeLayer } from './ShapeLayer';
import { usePointerGesture } from './usePointerGesture';
import {
  applyCamera,
  INITIAL_VIEWPORT,
  type MapSize,
  panViewport,
  unprojectPoint,
  zoomViewport,
} from './viewport';

const ZOOM_FACTOR_PER_WHEEL_PIXEL = 1.002;

function MapSurface(props: MapViewProps & { size: MapSize }): ReactElement {
  const { camera, padding, size, markers, polylines, circles, onLongPress, onPan } = props;
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);

  // As on a native map, the user's pan and zoom hold until the camera changes.
  const cameraKey = JSON.stringify([camera, padding, size]);
  const [appliedCameraKey, setAppliedCameraKey] = useState('');
  if (cameraKey !== appliedCameraKey) {
    setAppliedCameraKey(cameraKey);
    setViewport(applyCamera(viewport, camera, size, padding));
  }

  const gestureHandlers = usePointerGesture({
    onLongPress: (point) => onLongPress?.(toCoordinate(unprojectPoint(viewport, point))),
    onDrag: (offset) => {
      setViewport((current) => panViewport(current, offset));
      onPan?.();
    },
  });

  return (
    <div
      data-testid="map"
      {...gestureHandlers}
      onWheel={({ deltaY }) =>
        setViewport((current) => zoomViewport(current, ZOOM_FACTOR_PER_WHEEL_PIXEL ** deltaY))
      }
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        touchAction: 'none',
        userSelect: 'none',
      }}
    >
      <ImageryLayer viewport={viewport} size={size} />
      <ShapeLayer viewport={viewport} circles={circles} polylines={polylines} />
      {markers.map((marker) => (
        <MarkerView key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </div>
  );
}

/** The browser's stand-in for the native satellite map. The mouse wheel zooms. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize | null>(null);
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: props.placeholderColor }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen behind another one is laid out at zero size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MapSurface {...props} size={size} />}
    </View>
  );
}
