import { memo, type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { type MapMarker as ReactNativeMarker, Marker } from 'react-native-maps';

import type { MapMarker } from '../../MapView';
import { toCoordinate, toLatLng } from './mapGeometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMarkerProps {
  marker: MapMarker;
  mapHeadingDeg: number;
  isTalkBackEnabled: boolean;
  zIndex: number;
}

/**
 * Google Maps draws a bitmap of the content, and rotates it with the map if the marker is `flat`.
 * Apple Maps shows the live view, centered and upright, and ignores `anchor`, `flat` and `rotation`.
 */
export const NativeMarker = memo(function NativeMarker({
  marker,
  mapHeadingDeg,
  isTalkBackEnabled,
  zIndex,
}: NativeMarkerProps): ReactElement {
  const { contentKey, width, height, headingDeg, onPress, onDragEnd } = marker;
  const markerRef = useRef<ReactNativeMarker>(null);

  // `tracksViewChanges` would redraw on every move and still miss a change of color.
  useEffect(() => {
    if (Platform.OS === 'android') markerRef.current?.redraw();
  }, [contentKey]);

  const contentRotationDeg =
    Platform.OS === 'ios' && headingDeg !== undefined ? headingDeg - mapHeadingDeg : 0;

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      flat={headingDeg !== undefined}
      rotation={headingDeg ?? 0}
      zIndex={zIndex}
      // TalkBack reads only the title, which a tap would otherwise show in a bubble.
      title={isTalkBackEnabled ? marker.accessibilityLabel : undefined}
      tracksViewChanges={false}
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinate(nativeEvent.coordinate))}
    >
      {/* Both maps size the marker from its first child, so that view must not rotate or collapse. */}
      <View
        collapsable={false}
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={marker.accessibilityLabel}
        style={{ width, height }}
      >
        <View style={[styles.content, { transform: [{ rotate: `${contentRotationDeg}deg` }] }]}>
          {marker.content}
        </View>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
