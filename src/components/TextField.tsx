import type { ComponentType, ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { countCharacters } from '../domain/text/textFields';
import { usePalette } from '../hooks/usePalette';
import { RADIUS, SPACING } from '../theme/metrics';
import { FONT_FAMILY, MAXIMUM_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  label: string;
  value: string;
  /** Shown as a counter. Longer text is kept, so that a paste loses nothing, and gets an error. */
  maximumLength: number;
  errorText: string | null;
  /** A bottom sheet needs its own input to follow the keyboard. */
  InputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  maximumLength,
  errorText,
  InputComponent = TextInput,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const characterCount = countCharacters(inputProps.value);
  const colors = {
    color: palette.primaryTextColor,
    backgroundColor: palette.controlColor,
    borderColor: errorText === null ? palette.controlColor : palette.criticalColor,
  };
  return (
    <View style={[styles.field, style]}>
      <View style={styles.header}>
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
        <AppText variant="caption" tone={characterCount > maximumLength ? 'critical' : 'secondary'}>
          {characterCount}/{maximumLength}
        </AppText>
      </View>
      <InputComponent
        aria-label={label}
        keyboardAppearance={palette.scheme}
        placeholderTextColor={palette.secondaryTextColor}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        disableFullscreenUI
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multilineInput, colors]}
      />
      {errorText !== null && (
        <AppText role="alert" aria-live="polite" variant="caption" tone="critical">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
  multilineInput: { minHeight: 72, maxHeight: 120, textAlignVertical: 'top' },
});
