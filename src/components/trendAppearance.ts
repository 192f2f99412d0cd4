import type { PressureTrend } from '../domain/barometer/pressure';
import type { IconName } from './Icon';

export const TREND_APPEARANCE: Record<
  PressureTrend['direction'],
  { label: string; icon: IconName }
> = {
  rising: { label: 'Rising', icon: 'arrow-top-right' },
  steady: { label: 'Steady', icon: 'arrow-right' },
  falling: { label: 'Falling', icon: 'arrow-bottom-right' },
};
