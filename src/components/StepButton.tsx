import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { usePalette } from '../hooks/usePalette';
import { useServices } from '../hooks/useServices';
import { RADIUS } from '../theme/metrics';
import { IconButton } from './IconButton';

const REPEAT_INTERVAL_MS = 120;

interface StepButtonProps {
  direction: 1 | -1;
  /** What the button changes, for screen readers. */
  subject: string;
  isDisabled: boolean;
  onStep: () => void;
}

/** A − or + button that repeats while it is held. */
export function StepButton({
  direction,
  subject,
  isDisabled,
  onStep,
}: StepButtonProps): ReactElement {
  const { clock } = useServices();
  const { controlColor } = usePalette();
  const [isHeld, setIsHeld] = useState(false);
  // A disabled Pressable may never report the release.
  if (isHeld && isDisabled) setIsHeld(false);

  const repeatStep = useEffectEvent(onStep);
  useEffect(
    () => (isHeld ? clock.startInterval(() => repeatStep(), REPEAT_INTERVAL_MS) : undefined),
    [clock, isHeld],
  );

  return (
    <IconButton
      icon={direction === 1 ? 'plus' : 'minus'}
      label={`${direction === 1 ? 'Increase' : 'Decrease'} ${subject}`}
      iconSize={22}
      disabled={isDisabled}
      onPress={() => onStep()}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={{ backgroundColor: controlColor, borderRadius: RADIUS.tile }}
    />
  );
}
