import { type ReactElement, useMemo } from 'react';

import { createOutlinedLines } from '../../components/map/createOutlinedLines';
import { SatelliteMap } from '../../components/map/SatelliteMap';
import { useLiveBoatMarker } from '../../components/map/useLiveBoatMarker';
import type { Pin } from '../../domain/pins/pin';
import { EMPTY_TRAIL } from '../../domain/trips/liveTrail';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapCamera, MapViewProps } from '../../platform/MapView';
import { MAP_COLORS } from '../../theme/mapColors';
import { createPinMarker } from './pins/createPinMarker';

interface LiveMapProps extends Pick<MapViewProps, 'padding' | 'onPan' | 'onLongPress'> {
  boatHeadingDeg: number | null;
  mapHeadingDeg: number;
  isFollowing: boolean;
  /** The camera centers on it, and it is drawn even if it is an unsaved draft. */
  editedPin: Pin | null;
  /** Must keep its identity, or every pin marker is rebuilt on each fix. */
  onPinPress: (pin: Pin) => void;
}

/** The boat, the trail being recorded and the pins. */
export function LiveMap({
  boatHeadingDeg,
  mapHeadingDeg,
  isFollowing,
  editedPin,
  onPinPress,
  ...mapProps
}: LiveMapProps): ReactElement {
  const boatMarker = useLiveBoatMarker(boatHeadingDeg);
  const trail = useStoreValue('trips', ({ recording }) => recording?.trail ?? EMPTY_TRAIL);
  const pins = useStoreValue('pins', (state) => state.pins);
  const pinMarkers = useMemo(() => {
    const isDraft = editedPin !== null && !pins.some(({ id }) => id === editedPin.id);
    return (isDraft ? [...pins, editedPin] : pins).map((pin) => createPinMarker(pin, onPinPress));
  }, [editedPin, onPinPress, pins]);

  const center = editedPin ?? (isFollowing ? boatMarker?.coordinate : null);
  const camera: MapCamera = center
    ? { mode: 'follow', center: { lat: center.lat, lon: center.lon }, headingDeg: mapHeadingDeg }
    : { mode: 'free', headingDeg: mapHeadingDeg };
  return (
    <SatelliteMap
      {...mapProps}
      camera={camera}
      markers={boatMarker ? [...pinMarkers, boatMarker] : pinMarkers}
      polylines={createOutlinedLines([
        { id: 'trail-body', coordinates: trail.body, color: MAP_COLORS.track },
        { id: 'trail-tail', coordinates: trail.tail, color: MAP_COLORS.track },
      ])}
      circles={[]}
      noImageryText="Speed and trip recording still work."
    />
  );
}
