import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useStrayTapFilter } from '../hooks/useStrayTapFilter';
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from '../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch target, and pressed and disabled states. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { registerTouch, acceptTap } = useStrayTapFilter();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      onPressIn={registerTouch}
      onPress={(event) => {
        if (acceptTap()) onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET.minimum, minHeight: TOUCH_TARGET.minimum },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
