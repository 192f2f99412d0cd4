import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { usePanelStyle } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';

interface OrientationButtonProps {
  isHeadingUp: boolean;
  onPress: () => void;
}

export function OrientationButton({ isHeadingUp, onPress }: OrientationButtonProps): ReactElement {
  const label = isHeadingUp ? 'Heading up' : 'North up';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isHeadingUp ? 'Switches to north up' : 'Switches to heading up'}
      onPress={onPress}
      style={[usePanelStyle(), styles.button]}
    >
      <Icon name={isHeadingUp ? 'navigation' : 'compass-outline'} tone="accent" />
      <AppText variant="control">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    minHeight: TOUCH_TARGET.underWay,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
