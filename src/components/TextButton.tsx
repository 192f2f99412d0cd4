import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Touchable } from './Touchable';

type TextButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'style'>;

export function TextButton({ label, onPress, style }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, style]}>
      <AppText variant="control" tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
