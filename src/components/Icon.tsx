import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ComponentProps, memo, type ReactElement } from 'react';

import { usePalette } from '../hooks/usePalette';
import { getToneColor, type Tone } from '../theme/palettes';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Replaces the tone's color, for icons on map imagery. */
  color?: string;
}

/** Decorative: the text or label beside an icon carries its meaning for screen readers. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'secondary',
  color,
}: IconProps): ReactElement {
  const toneColor = getToneColor(usePalette(), tone);
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? toneColor} />;
});
