import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { RecenterButton } from './RecenterButton';
import { SatelliteMap, type SatelliteMapProps } from './SatelliteMap';

/** A north-up map that holds its camera until the user pans, and then offers Recenter. */
export function FittedMap({ camera, ...mapProps }: Omit<SatelliteMapProps, 'onPan'>): ReactElement {
  const [isPanned, setIsPanned] = useState(false);
  // The map is mounted anew on each visit, so it starts on its camera.
  useFocusEffect(useCallback(() => setIsPanned(false), []));
  const { right, bottom } = mapProps.padding;
  return (
    <>
      <SatelliteMap
        {...mapProps}
        camera={isPanned ? { mode: 'free', headingDeg: 0 } : camera}
        onPan={() => setIsPanned(true)}
      />
      {isPanned && (
        <View style={[styles.recenter, { right, bottom }]}>
          <RecenterButton isFollowing={false} onPress={() => setIsPanned(false)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Above the map provider's legal label.
  recenter: { position: 'absolute', marginRight: SPACING.md, marginBottom: SPACING.xxl },
});
