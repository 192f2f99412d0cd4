import { MARKER_DISC_SIZE, MarkerDisc } from '../../../components/map/MarkerDisc';
import { MARKER_LABEL_HEIGHT, MarkerLabel } from '../../../components/map/MarkerLabel';
import type { Pin } from '../../../domain/pins/pin';
import type { MapMarker } from '../../../platform/MapView';
import { PIN_APPEARANCE } from './pinAppearance';

const LABEL_GAP = 3;

export function createPinMarker(pin: Pin, onPress: (pin: Pin) => void): MapMarker {
  const isDraft = pin.name === '';
  return {
    id: pin.id,
    coordinate: { lat: pin.lat, lon: pin.lon },
    width: 120,
    // Equal space above and below the disc keeps it on the coordinate.
    height: MARKER_DISC_SIZE + 2 * (LABEL_GAP + MARKER_LABEL_HEIGHT),
    accessibilityLabel: isDraft ? 'New pin' : `Pin ${pin.name}`,
    contentKey: `${pin.icon}:${pin.name}`,
    content: (
      <>
        <MarkerDisc icon={PIN_APPEARANCE[pin.icon].icon} />
        {!isDraft && <MarkerLabel text={pin.name} edge="bottom" />}
      </>
    ),
    onPress: () => onPress(pin),
  };
}
