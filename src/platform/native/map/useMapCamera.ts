import { type RefObject, useEffect, useRef, useState } from 'react';
import type ReactNativeMapView from 'react-native-maps';
import type { Camera } from 'react-native-maps';

import type { MapCamera } from '../../MapView';
import { toLatLng, toRegion } from './mapGeometry';

/** About 1.5 km across a phone. Google Maps reads `zoom`; Apple Maps reads `altitude`, in meters. */
const BOAT_SCALE = { zoom: 15, altitude: 5000 };
const WORLD_SCALE = { zoom: 1, altitude: 30_000_000 };
const WORLD_CENTER = { latitude: 20, longitude: 0 };
const ANIMATION_DURATION_MS = 400;

/** The rotation of the map: the compass direction at the top of the screen. */
export function getMapHeadingDeg(camera: MapCamera): number {
  return camera.mode === 'fit' ? 0 : camera.headingDeg;
}

function createInitialCamera(camera: MapCamera): Camera {
  const orientation = { heading: getMapHeadingDeg(camera), pitch: 0 };
  switch (camera.mode) {
    case 'follow':
      return { ...orientation, ...BOAT_SCALE, center: toLatLng(camera.center) };
    case 'fit': {
      const { latitude, longitude } = toRegion(camera.bounds);
      return { ...orientation, ...BOAT_SCALE, center: { latitude, longitude } };
    }
    case 'free':
      return { ...orientation, ...WORLD_SCALE, center: WORLD_CENTER };
  }
}

/** `isFirstTarget`: the map has not shown a position yet, so there is no zoom to keep. */
function moveCamera(map: ReactNativeMapView, camera: MapCamera, isFirstTarget: boolean): void {
  if (camera.mode === 'fit') {
    map.animateToRegion(toRegion(camera.bounds), isFirstTarget ? 0 : ANIMATION_DURATION_MS);
  } else if (camera.mode === 'free') {
    // An animation would compete with the user's drag.
    map.setCamera({ heading: camera.headingDeg });
  } else if (isFirstTarget) {
    // Not animated, because the next fix would interrupt the animation at an arbitrary zoom.
    map.setCamera(createInitialCamera(camera));
  } else {
    const target = { center: toLatLng(camera.center), heading: camera.headingDeg };
    map.animateCamera(target, { duration: ANIMATION_DURATION_MS });
  }
}

/**
 * Moves the map when the values of `camera` or `viewportKey` change, and returns the camera to
 * mount it with. `viewportKey` describes the visible area, and is null while the map cannot move.
 */
export function useMapCamera(
  mapRef: RefObject<ReactNativeMapView | null>,
  camera: MapCamera,
  viewportKey: string | null,
): Camera {
  const [initialCamera] = useState(() => createInitialCamera(camera));
  const appliedRef = useRef({ key: '', headingDeg: initialCamera.heading, hasTarget: false });

  useEffect(() => {
    const map = mapRef.current;
    const applied = appliedRef.current;
    const key = JSON.stringify([camera, viewportKey]);
    if (map === null || viewportKey === null || key === applied.key) return;

    const headingDeg = getMapHeadingDeg(camera);
    const hasTarget = camera.mode !== 'free';
    if (hasTarget || headingDeg !== applied.headingDeg) moveCamera(map, camera, !applied.hasTarget);
    appliedRef.current = { key, headingDeg, hasTarget: hasTarget || applied.hasTarget };
  }, [mapRef, camera, viewportKey]);

  return initialCamera;
}
