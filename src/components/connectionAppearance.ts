import type { ModuleConnectionState } from '../store/moduleState';
import type { Tone } from '../theme/palettes';
import type { IconName } from './Icon';

export const CONNECTION_APPEARANCE: Record<
  ModuleConnectionState,
  { label: string; icon: IconName; tone: Tone }
> = {
  disconnected: { label: 'Disconnected', icon: 'bluetooth-off', tone: 'secondary' },
  scanning: { label: 'Scanning', icon: 'bluetooth-audio', tone: 'accent' },
  connected: { label: 'Connected', icon: 'bluetooth-connect', tone: 'success' },
  lost: { label: 'Lost', icon: 'alert', tone: 'warning' },
};
