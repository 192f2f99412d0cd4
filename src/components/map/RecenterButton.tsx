import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../IconButton';
import { usePanelStyle } from '../Panel';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';

interface RecenterButtonProps {
  isFollowing: boolean;
  onPress: () => void;
}

/** Filled while the map is not following the boat, which is when it has something to do. */
export function RecenterButton({ isFollowing, onPress }: RecenterButtonProps): ReactElement {
  const { accentColor } = usePalette();
  return (
    <IconButton
      icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
      label="Recenter"
      tone={isFollowing ? 'accent' : 'onAccent'}
      onPress={onPress}
      style={[usePanelStyle(), styles.button, !isFollowing && { backgroundColor: accentColor }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET.underWay,
    height: TOUCH_TARGET.underWay,
    borderRadius: RADIUS.pill,
  },
});
