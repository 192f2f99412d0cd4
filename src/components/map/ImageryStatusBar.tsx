import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, use } from 'react';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { MapViewContext } from './MapViewContext';

/** For a screen whose map reaches under the status bar in portrait: imagery is dark in both themes. */
export function ImageryStatusBar(): ReactElement | null {
  const hasImagery = use(MapViewContext) !== null;
  const isLandscape = useIsLandscape();
  return useIsFocused() && hasImagery && !isLandscape ? <StatusBar style="light" /> : null;
}
