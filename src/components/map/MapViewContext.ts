import { createContext } from 'react';

import type { MapView } from '../../platform/MapView';

/** Null in a build that has no map provider. */
export const MapViewContext = createContext<MapView | null>(null);
