import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { getToneColor, type Tone } from '../theme/palettes';
import { MAXIMUM_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color }, style]}
    />
  );
}
