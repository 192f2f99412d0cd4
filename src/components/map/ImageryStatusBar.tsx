import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, use } from 'react';

import { MapViewContext } from './MapViewContext';

/** For a screen whose map reaches under the status bar: imagery is dark in both themes. */
export function ImageryStatusBar(): ReactElement | null {
  const hasImagery = use(MapViewContext) !== null;
  return useIsFocused() && hasImagery ? <StatusBar style="light" /> : null;
}
