import type { IconName } from '../../../components/Icon';
import type { PinIcon } from '../../../domain/pins/pin';

export const PIN_APPEARANCE: Record<PinIcon, { label: string; icon: IconName }> = {
  generic: { label: 'Pin', icon: 'map-marker' },
  anchor: { label: 'Anchor', icon: 'anchor' },
  fuel: { label: 'Fuel', icon: 'gas-station' },
  hazard: { label: 'Hazard', icon: 'alert-outline' },
  fish: { label: 'Fish', icon: 'fish' },
};
