import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/metrics';
import { ButtonFace, type ButtonFaceProps } from './ButtonFace';
import { Touchable } from './Touchable';

export interface ButtonProps extends ButtonFaceProps {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ onPress, isDisabled, style, ...faceProps }: ButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={faceProps.label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <ButtonFace {...faceProps} variant={isDisabled ? 'secondary' : faceProps.variant} />
    </Touchable>
  );
}

interface ButtonRowProps {
  /** False entries are left out. */
  buttons: (ButtonProps | false)[];
  style?: StyleProp<ViewStyle>;
}

/** Buttons that share a row, and wrap when their labels do not fit. */
export function ButtonRow({ buttons, style }: ButtonRowProps): ReactElement {
  const shownButtons = buttons.filter((button) => button !== false);
  // Slightly under an equal share, which leaves room for the gaps.
  const minWidth = `${90 / shownButtons.length}%` as const;
  return (
    <View style={[styles.row, style]}>
      {shownButtons.map((button, index) => (
        <Button key={index} {...button} style={[styles.rowButton, { minWidth }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowButton: { flexGrow: 1 },
});
