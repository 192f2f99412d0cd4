import { useIsFocused } from 'expo-router';
import { createElement, type ReactElement, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import type { MapViewProps } from '../../platform/MapView';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { MapViewContext } from './MapViewContext';

export interface SatelliteMapProps extends Omit<MapViewProps, 'placeholderColor'> {
  /** What still works on this screen in a build without imagery. */
  noImageryText: string;
}

/** Fills its parent with the platform's map, or with the "no imagery" state. */
export function SatelliteMap({ noImageryText, ...mapProps }: SatelliteMapProps): ReactElement {
  const MapView = use(MapViewContext);
  const { controlColor, screenColor } = usePalette();
  // Android drops a detached map's markers and lines, and a hidden map only drains the battery.
  const isFocused = useIsFocused();
  if (MapView !== null) {
    return (
      <View style={[StyleSheet.absoluteFill, { backgroundColor: controlColor }]}>
        {isFocused && createElement(MapView, { ...mapProps, placeholderColor: controlColor })}
      </View>
    );
  }
  const { top, right, bottom, left } = mapProps.padding;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: screenColor }]}>
      <ScrollView
        style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
        contentContainerStyle={styles.noImagery}
      >
        <IconBadge icon="image-off-outline" tone="secondary" />
        <AppText role="heading" variant="heading">
          No satellite imagery
        </AppText>
        <AppText tone="secondary" style={styles.noImageryText}>
          This copy of Telltale was built without a map. {noImageryText}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  noImagery: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  noImageryText: { maxWidth: 460, textAlign: 'center' },
});
