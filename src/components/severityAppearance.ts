import type { FaultSeverity } from '../domain/faults/faultCatalog';
import type { Tone } from '../theme/palettes';
import type { IconName } from './Icon';

export const SEVERITY_APPEARANCE: Record<FaultSeverity, { icon: IconName; tone: Tone }> = {
  critical: { icon: 'alert-octagon', tone: 'critical' },
  warning: { icon: 'alert', tone: 'warning' },
  info: { icon: 'information', tone: 'accent' },
};
