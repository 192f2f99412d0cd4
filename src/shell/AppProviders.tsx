import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { MapViewContext } from '../components/map/MapViewContext';
import { PaletteContext } from '../hooks/usePalette';
import { ServicesContext } from '../hooks/useServices';
import { LastTapContext, type Tap } from '../hooks/useStrayTapFilter';
import type { MapView } from '../platform/MapView';
import type { Services } from '../services/createServices';
import { PALETTES } from '../theme/palettes';

interface AppProvidersProps {
  services: Services;
  MapView: MapView;
}

export function AppProviders({
  services,
  MapView,
  children,
}: PropsWithChildren<AppProvidersProps>): ReactElement {
  const theme = useStore(services.stores.settings, (settings) => settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const palette = PALETTES[theme === 'system' ? systemScheme : theme];
  const lastTapRef = useRef<Tap | null>(null);
  return (
    <ServicesContext value={services}>
      <PaletteContext value={palette}>
        <MapViewContext value={services.deviceProfile.mapProvider === null ? null : MapView}>
          <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.screenColor }]}>
            <LastTapContext value={lastTapRef}>{children}</LastTapContext>
          </GestureHandlerRootView>
        </MapViewContext>
      </PaletteContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
