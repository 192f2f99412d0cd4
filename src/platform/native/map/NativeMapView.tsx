import { type ReactElement, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ReactNativeMapView from 'react-native-maps';

import type { MapViewProps } from '../../MapView';
import { toCoordinate } from './mapGeometry';
import { renderMapFeatures } from './renderMapFeatures';
import { useIsTalkBackEnabled } from './useIsTalkBackEnabled';
import { getMapHeadingDeg, useMapCamera } from './useMapCamera';

export function NativeMapView(props: MapViewProps): ReactElement {
  const { camera, padding, placeholderColor, onLongPress, onPan } = props;
  const mapRef = useRef<ReactNativeMapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });

  // On Android, padding and camera commands crash a map that is not ready or has no visible area.
  const hasViewport =
    isMapReady &&
    size.width > padding.left + padding.right &&
    size.height > padding.top + padding.bottom;
  const viewportKey = hasViewport ? JSON.stringify([size, padding]) : null;
  const initialCamera = useMapCamera(mapRef, camera, viewportKey);
  const mapHeadingDeg = getMapHeadingDeg(camera);
  const isTalkBackEnabled = useIsTalkBackEnabled();

  return (
    <View style={StyleSheet.absoluteFill}>
      <ReactNativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        mapType="satellite"
        // Imagery is dark in both themes. This keeps missing tiles dark and the legal label light.
        userInterfaceStyle="dark"
        initialCamera={initialCamera}
        // Both maps center the camera, and place their logo and legal label, inside this padding.
        mapPadding={hasViewport ? padding : undefined}
        // Only `camera` should turn the map, but MapKit documents that it ignores the camera's
        // heading while rotation is disabled.
        rotateEnabled={Platform.OS === 'ios' && mapHeadingDeg !== 0}
        pitchEnabled={false}
        showsCompass={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        onMapReady={() => setIsMapReady(true)}
        onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinate(nativeEvent.coordinate))}
        onPanDrag={() => onPan?.()}
      >
        {renderMapFeatures(props, mapHeadingDeg, isTalkBackEnabled)}
      </ReactNativeMapView>
      {/* The library's own loading view is always white on iOS, and never ends offline on Android. */}
      {!isMapReady && (
        <View
          testID="map-placeholder"
          style={[StyleSheet.absoluteFill, { backgroundColor: placeholderColor }]}
        />
      )}
    </View>
  );
}
